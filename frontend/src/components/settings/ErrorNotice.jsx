import {useTranslation} from 'react-i18next';
import getErrorMessage from '../../utilities/getErrorMessage';
import Notice from '../common/Notice';

/** A Notice with the translation of `error.code`. */
const ErrorNotice = ({error, ...noticeProps}) => {
  const {t} = useTranslation();

  return (
    <Notice
      tone="error"
      icon="triangle-exclamation"
      message={getErrorMessage(t, error)}
      {...noticeProps}
    />
  );
};

export default ErrorNotice;
