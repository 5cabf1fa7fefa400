import mapValues from 'lodash/mapValues';
import some from 'lodash/some';

// Both tables are `{[entityType]: {[fieldName]: referencedEntityType}}`.
const PARENT_REFERENCES = {
  factions: {scenarioId: 'scenarios'},
  plotParts: {plotId: 'plots', roleId: 'roles'},
  plots: {scenarioId: 'scenarios'},
  relationships: {
    sourceRoleId: 'roles',
    targetRoleId: 'roles',
    targetNpcId: 'libraryItems',
  },
  roles: {scenarioId: 'scenarios'},
  scheduleEntries: {scenarioId: 'scenarios'},
};

const OPTIONAL_REFERENCES = {
  adventures: {campaignId: 'campaigns'},
  roles: {factionId: 'factions', additionalFactionIds: 'factions'},
  scheduleEntries: {plotId: 'plots'},
};

/** Whether `record` depends on a record that is not in `recordMaps`. */
export const hasDeletedParent = (recordMaps, entityType, record) =>
  some(PARENT_REFERENCES[entityType], (parentType, fieldName) => {
    const parentId = record[fieldName];
    return parentId && !(parentId in recordMaps[parentType]);
  });

/** Clears the optional references in `values` to ids that `recordMaps` lacks. */
export const clearDeletedReferences = (recordMaps, entityType, values) =>
  mapValues(values, (value, fieldName) => {
    const referencedType = OPTIONAL_REFERENCES[entityType]?.[fieldName];
    if (!referencedType) {
      return value;
    }
    const isLiveId = id => id in recordMaps[referencedType];
    if (Array.isArray(value)) {
      return value.filter(isLiveId);
    }
    return isLiveId(value) ? value : null;
  });
