import useSyncStatus from '../../hooks/useSyncStatus';
import LibraryTab from '../library/LibraryTab';
import CoverCardList from './CoverCardList';
import FirstSyncState from './FirstSyncState';

const HomeTabContent = ({entityType, onStartDraft}) => {
  const {isFirstSyncPending, isOffline, hasSyncError, receivedRecordCount} =
    useSyncStatus();
  const hasFailed = isOffline || hasSyncError;
  // What an interrupted first sync has delivered stays readable.
  const hasPartialRecords = hasFailed && receivedRecordCount > 0;

  if (isFirstSyncPending && !hasPartialRecords) {
    return <FirstSyncState hasFailed={hasFailed} />;
  }
  if (entityType === 'libraryItems') {
    return <LibraryTab />;
  }
  return (
    <CoverCardList
      key={entityType}
      entityType={entityType}
      onStartDraft={onStartDraft}
    />
  );
};

export default HomeTabContent;
