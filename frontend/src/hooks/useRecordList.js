import {useSelector} from 'react-redux';
import {selectRecordList} from '../store/recordSelectors';

/** Returns every record of a type, in no defined order. */
const useRecordList = entityType =>
  useSelector(state => selectRecordList(state, entityType));

export default useRecordList;
