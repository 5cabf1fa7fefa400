import {useTranslation} from 'react-i18next';
import useSyncStatus from '../../hooks/useSyncStatus';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import ScreenScrollView from '../common/screen/ScreenScrollView';
import SkeletonRows from '../common/SkeletonRows';

/** Stands in for Home's lists until the first sync has delivered the records. */
const FirstSyncState = ({hasFailed}) => {
  const {t} = useTranslation();
  const {receivedRecordCount, refresh} = useSyncStatus();
  return (
    <ScreenScrollView>
      {hasFailed ? (
        <EmptyState
          icon="cloud-arrow-down"
          title={t('home.firstSyncFailed')}
          message={t('home.firstSyncFailedMessage')}>
          <Button label={t('common.retry')} onPress={refresh} />
        </EmptyState>
      ) : (
        <SkeletonRows label={t('home.loading', {count: receivedRecordCount})} />
      )}
    </ScreenScrollView>
  );
};

export default FirstSyncState;
