import {DAILY_DRAFT_LIMIT} from '../limits';

/** The stored count belongs to the UTC day `aiDay`; on any other day it is zero. */
export const getRemainingDraftCount = ({aiDay, aiUsesToday}, timestamp) => {
  const utcDay = new Date(timestamp).toISOString().slice(0, 10);
  return DAILY_DRAFT_LIMIT - (aiDay === utcDay ? aiUsesToday : 0);
};

export const getNextUtcMidnight = timestamp =>
  new Date(timestamp).setUTCHours(24, 0, 0, 0);
