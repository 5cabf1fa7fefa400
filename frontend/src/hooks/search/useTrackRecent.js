import {useEffect} from 'react';
import useRecordReferences from './useRecordReferences';

const MAX_RECENT_COUNT = 15;

/** Adds a record to the search screen's recent list when the caller mounts. */
const useTrackRecent = (entityType, id) => {
  const {addReference} = useRecordReferences('recentRecords', MAX_RECENT_COUNT);

  useEffect(() => {
    addReference(entityType, id);
  }, [addReference, entityType, id]);
};

export default useTrackRecent;
