import {useSelector} from 'react-redux';

/** Returns every record, by entity type and id. */
const useRecordMaps = () => useSelector(state => state.records);

export default useRecordMaps;
