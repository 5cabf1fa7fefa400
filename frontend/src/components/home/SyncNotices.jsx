import {useTranslation} from 'react-i18next';
import useSyncStatus from '../../hooks/useSyncStatus';
import Notice from '../common/Notice';
import OfflineBanner from '../common/OfflineBanner';

/** Tells on Home why the records on this phone may be incomplete or stale. */
const SyncNotices = () => {
  const {t} = useTranslation();
  const {hasSyncError, isFirstSyncPending, isStorageFull, refresh} =
    useSyncStatus();
  return (
    <>
      <OfflineBanner />
      {hasSyncError && !isFirstSyncPending && (
        <Notice
          tone="error"
          icon="triangle-exclamation"
          message={t('home.syncFailed')}
          actionLabel={t('common.retry')}
          onAction={refresh}
        />
      )}
      {isStorageFull && (
        <Notice
          tone="error"
          icon="hard-drive"
          message={t('errors.storage_full')}
        />
      )}
    </>
  );
};

export default SyncNotices;
