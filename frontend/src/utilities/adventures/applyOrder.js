import intersection from 'lodash/intersection';
import union from 'lodash/union';

/** Returns exactly `ids`, ordered as in `requestedIds`. Unlisted ids go last. */
const applyOrder = (ids, requestedIds) =>
  union(intersection(requestedIds, ids), ids);

export default applyOrder;
