import {useDispatch, useSelector} from 'react-redux';
import {startSession} from '../store/sessionThunks';

/** `status` is 'loading', 'signedOut' or 'signedIn'. Only the last has a `profile`. */
const useSession = () => {
  const dispatch = useDispatch();
  const {status, profile} = useSelector(state => state.session);
  return {
    status,
    profile,
    startSession: language => dispatch(startSession(language)),
  };
};

export default useSession;
