import {useTranslation} from 'react-i18next';
import useIsOffline from '../../hooks/useIsOffline';
import Notice from '../common/Notice';

/** Says why the last action failed, and that the next one needs a connection. */
const DraftNotice = ({errorMessage}) => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();

  return (
    <>
      {errorMessage && (
        <Notice tone="error" icon="circle-exclamation" message={errorMessage} />
      )}
      {isOffline && (
        <Notice icon="plane" message={t('common.needsConnection')} />
      )}
    </>
  );
};

export default DraftNotice;
