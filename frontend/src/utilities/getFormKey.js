import compact from 'lodash/compact';

const CONTEXT_FIELDS = [
  'type',
  'campaignId',
  'scenarioId',
  'sourceRoleId',
  'targetRoleId',
  'targetNpcId',
  'linkTargetId',
];

/**
 * Returns the storage key for the unsaved values of an editor. Those of a new
 * record return only in an editor with the same CONTEXT_FIELDS.
 */
const getFormKey = (entityType, recordId, defaultValues) => {
  const contextValues = compact(
    CONTEXT_FIELDS.map(fieldName => defaultValues[fieldName]),
  );
  return recordId
    ? `${entityType}:${recordId}`
    : [entityType, 'new', ...contextValues].join(':');
};

export default getFormKey;
