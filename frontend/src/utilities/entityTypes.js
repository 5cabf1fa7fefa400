import sumBy from 'lodash/sumBy';
import size from 'lodash/size';

/** The record types, by their key in sync pages and export documents. */
export const ENTITY_TYPES = [
  'campaigns',
  'adventures',
  'scenarios',
  'factions',
  'roles',
  'libraryItems',
  'links',
  'relationships',
  'plots',
  'plotParts',
  'scheduleEntries',
];

/** Builds `{[entityType]: getValue(entityType)}` for every record type. */
export const mapEntityTypes = getValue =>
  Object.fromEntries(
    ENTITY_TYPES.map(entityType => [entityType, getValue(entityType)]),
  );

/** Counts the records in `{[entityType]: list or map}`. */
export const countRecords = collections =>
  sumBy(ENTITY_TYPES, entityType => size(collections[entityType]));

/** Finds a record of any type in `{[entityType]: {[id]: record}}`. */
export const findRecordById = (recordMaps, id) =>
  Object.values(recordMaps).find(recordMap => id in recordMap)?.[id];
