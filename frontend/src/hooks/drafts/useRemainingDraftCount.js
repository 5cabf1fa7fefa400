import {useEffect, useReducer} from 'react';
import {
  getNextUtcMidnight,
  getRemainingDraftCount,
} from '../../utilities/drafts/draftQuota';
import useSession from '../useSession';

/** Returns the number of drafts left today, and updates it at midnight UTC. */
const useRemainingDraftCount = () => {
  const {profile} = useSession();
  const [timerCount, handleTimer] = useReducer(count => count + 1, 0);

  useEffect(() => {
    const now = Date.now();
    const timeoutId = setTimeout(handleTimer, getNextUtcMidnight(now) - now);
    return () => clearTimeout(timeoutId);
  }, [timerCount]);

  return getRemainingDraftCount(profile, Date.now());
};

export default useRemainingDraftCount;
