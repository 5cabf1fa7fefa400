import {useSelector} from 'react-redux';
import {selectRecordMap} from '../store/recordSelectors';

/** Returns `{[id]: record}`. */
const useRecordMap = entityType =>
  useSelector(state => selectRecordMap(state, entityType));

export default useRecordMap;
