import {useSelector} from 'react-redux';
import {selectRecordsByField} from '../store/recordSelectors';

/** Returns the records whose `fieldName` equals `value`, in no defined order. */
const useRecordsByField = (entityType, fieldName, value) =>
  useSelector(state =>
    selectRecordsByField(state, entityType, fieldName, value),
  );

export default useRecordsByField;
