import {useEffect, useState} from 'react';
import {indexRecords} from '../../utilities/search/searchIndex';
import useRecordMaps from '../useRecordMaps';

const SLICE_DURATION_MS = 12;

/**
 * Keeps the search index current, working in slices that leave input responsive.
 * Returns the latest fully indexed record maps, or null before the first pass.
 */
const useIndexedRecords = () => {
  const recordMaps = useRecordMaps();
  const [indexedRecordMaps, setIndexedRecordMaps] = useState(null);

  useEffect(() => {
    let timeoutId;
    const indexNextSlice = () => {
      if (indexRecords(recordMaps, SLICE_DURATION_MS)) {
        setIndexedRecordMaps(recordMaps);
      } else {
        timeoutId = setTimeout(indexNextSlice, 0);
      }
    };
    indexNextSlice();
    return () => clearTimeout(timeoutId);
  }, [recordMaps]);

  return indexedRecordMaps;
};

export default useIndexedRecords;
