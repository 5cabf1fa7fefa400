import compact from 'lodash/compact';
import union from 'lodash/union';
import {TARGET_ENTITY_TYPES} from '../../utilities/library/itemTypes';
import {sortByTitle} from '../../utilities/sortRecords';
import useRecordMap from '../useRecordMap';
import useRecordsByField from '../useRecordsByField';

/**
 * Returns the adventures or scenarios linked to an item, by title. `linkChanges`
 * (`{[targetId]: isLinked}`) are an editor's unsaved additions and removals.
 */
const useLinkTargets = (itemId, targetType, linkChanges = {}) => {
  const links = useRecordsByField('links', 'itemId', itemId);
  const targetsById = useRecordMap(TARGET_ENTITY_TYPES[targetType]);
  const targetIds = union(
    links.map(link => link.targetId),
    Object.keys(linkChanges),
  ).filter(targetId => linkChanges[targetId] !== false);

  return sortByTitle(compact(targetIds.map(targetId => targetsById[targetId])));
};

export default useLinkTargets;
