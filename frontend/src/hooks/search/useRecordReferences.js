import reject from 'lodash/reject';
import {useCallback} from 'react';
import usePreference from '../usePreference';

/**
 * A device-local list of `{entityType, id}`, the last added first.
 *
 * @param {'pinnedRecords' | 'recentRecords'} preferenceKey
 */
const useRecordReferences = (preferenceKey, maxCount = Infinity) => {
  const [references, setReferences] = usePreference(preferenceKey, []);

  const addReference = useCallback(
    (entityType, id) =>
      setReferences(current =>
        [{entityType, id}, ...reject(current, {id})].slice(0, maxCount),
      ),
    [maxCount, setReferences],
  );
  const removeReference = id => setReferences(current => reject(current, {id}));

  return {references, addReference, removeReference};
};

export default useRecordReferences;
