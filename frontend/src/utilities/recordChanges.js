import isEqual from 'lodash/isEqual';
import isEqualWith from 'lodash/isEqualWith';
import pickBy from 'lodash/pickBy';

/** Fields that the server rewrites as a side effect of other writes. */
const SIDE_EFFECT_FIELDS = [
  'createdAt',
  'updatedAt',
  'additionalFactionIds',
  'adventureOrder',
  'campaignId',
  'factionId',
  'kind',
  'plotId',
  'sortIndex',
];

// The server trims names and titles, so outer whitespace is no difference.
const isSameValue = (firstValue, secondValue) =>
  isEqualWith(firstValue, secondValue, (first, second) =>
    typeof first === 'string' && typeof second === 'string'
      ? first.trim() === second.trim()
      : undefined,
  );

/** Returns the entries of `values` that differ from `baseValues`. */
export const getChangedValues = (baseValues, values) =>
  pickBy(values, (value, fieldName) => !isEqual(value, baseValues[fieldName]));

/** Whether `record` already holds `values`. Keys that it lacks are ignored. */
export const hasValues = (record, values) =>
  Object.keys(record)
    .filter(fieldName => fieldName in values)
    .every(fieldName => isSameValue(record[fieldName], values[fieldName]));

/**
 * Lists the fields that were edited elsewhere between `loadedRecord` and
 * `currentRecord`. It leaves out a field that already has its value from
 * `changes`, and a side effect on a field that `changes` does not touch.
 */
export const findConflictingFields = (loadedRecord, currentRecord, changes) =>
  Object.keys(getChangedValues(loadedRecord, currentRecord)).filter(
    fieldName =>
      fieldName in changes
        ? !isSameValue(changes[fieldName], currentRecord[fieldName])
        : !SIDE_EFFECT_FIELDS.includes(fieldName),
  );
