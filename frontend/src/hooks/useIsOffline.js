import {useSelector} from 'react-redux';
import {selectIsOffline} from '../store/syncSlice';

const useIsOffline = () => useSelector(selectIsOffline);

export default useIsOffline;
