import {useSelector} from 'react-redux';
import {selectRecord} from '../store/recordSelectors';

/** Returns the record, or undefined if it does not exist. */
const useRecord = (entityType, id) =>
  useSelector(state => selectRecord(state, entityType, id));

export default useRecord;
