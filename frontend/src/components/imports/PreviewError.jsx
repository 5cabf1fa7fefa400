import {useTranslation} from 'react-i18next';
import {MAX_UPLOAD_MEGABYTES} from '../../services/importService';
import getErrorMessage from '../../utilities/getErrorMessage';
import Notice from '../common/Notice';

/** A problem in the file calls for another file; any other failure for a retry. */
const PreviewError = ({error, onRetry, onReplace}) => {
  const {t, i18n} = useTranslation();
  const fileErrorKey = `imports.fileErrors.${error.code}`;
  const {limit = MAX_UPLOAD_MEGABYTES, rowNumber} = error.body;

  const noticeProps = i18n.exists(fileErrorKey)
    ? {
        message: t(fileErrorKey, {limit, rowNumber}),
        actionLabel: t('imports.chooseAnotherFile'),
        onAction: onReplace,
      }
    : {
        message: getErrorMessage(t, error),
        actionLabel: t('common.retry'),
        onAction: onRetry,
      };

  return <Notice tone="error" icon="circle-exclamation" {...noticeProps} />;
};

export default PreviewError;
