import groupBy from 'lodash/groupBy';
import {
  SEARCHABLE_ENTITY_TYPES,
  getSearchDocument,
  hasSearchDocument,
} from './searchDocuments';

const groupsByRecordMap = new WeakMap();

/** Library items are grouped by their own type, other records by entity type. */
const getRecordKind = (entityType, record) =>
  entityType === 'libraryItems' ? record.type : entityType;

// `fullText` starts with the normalized name.
const compareDocuments = (left, right) =>
  left.fullText < right.fullText ? -1 : 1;

const createDocumentGroups = (entityType, recordMap) => {
  const sortedDocuments = Object.values(recordMap)
    .map(record => getSearchDocument(entityType, record))
    .sort(compareDocuments);
  const documentsByKind = groupBy(sortedDocuments, ({record}) =>
    getRecordKind(entityType, record),
  );
  return Object.entries(documentsByKind).map(([kind, documents]) => ({
    kind,
    entityType,
    documents,
  }));
};

/** Returns the search documents of `recordMap` by kind, sorted by name. */
export const getDocumentGroups = (entityType, recordMap) => {
  if (!groupsByRecordMap.has(recordMap)) {
    groupsByRecordMap.set(
      recordMap,
      createDocumentGroups(entityType, recordMap),
    );
  }
  return groupsByRecordMap.get(recordMap);
};

/**
 * Indexes `recordMaps` for about `timeBudgetMs`. The work is cached, so the
 * next call resumes it.
 *
 * @returns {boolean} Whether every record is indexed.
 */
export const indexRecords = (recordMaps, timeBudgetMs) => {
  const deadline = Date.now() + timeBudgetMs;
  const pendingEntityTypes = SEARCHABLE_ENTITY_TYPES.filter(
    entityType => !groupsByRecordMap.has(recordMaps[entityType]),
  );
  for (const entityType of pendingEntityTypes) {
    for (const record of Object.values(recordMaps[entityType])) {
      if (!hasSearchDocument(record)) {
        getSearchDocument(entityType, record);
        if (Date.now() >= deadline) {
          return false;
        }
      }
    }
    getDocumentGroups(entityType, recordMaps[entityType]);
  }
  return true;
};
