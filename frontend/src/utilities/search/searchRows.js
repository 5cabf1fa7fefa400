import differenceBy from 'lodash/differenceBy';

const OVERVIEW_RECORD_COUNT = 5;

/** `header` is `{groupKey, totalCount?}`; `entries` are `{entityType, record}`. */
const buildGroupRows = (header, entries) => {
  if (entries.length === 0) {
    return [];
  }
  const recordRows = entries.map(({entityType, record}, index) => ({
    id: record.id,
    type: 'record',
    entityType,
    record,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
  return [{id: header.groupKey, type: 'header', ...header}, ...recordRows];
};

/**
 * Flattens the groups of `searchRecords` into list rows. Of several groups, each
 * shows only its best records, and the header of a shortened one has `totalCount`.
 */
export const buildResultRows = groups =>
  groups.flatMap(({kind, entityType, records}) => {
    const isShortened =
      groups.length > 1 && records.length > OVERVIEW_RECORD_COUNT;
    const visibleRecords = isShortened
      ? records.slice(0, OVERVIEW_RECORD_COUNT)
      : records;
    return buildGroupRows(
      {groupKey: kind, totalCount: isShortened ? records.length : undefined},
      visibleRecords.map(record => ({entityType, record})),
    );
  });

/** Builds the rows of the pinned and recent records that still exist. */
export const buildShortcutRows = (
  recordMaps,
  pinnedReferences,
  recentReferences,
) => {
  const resolveReferences = references =>
    references
      .map(({entityType, id}) => ({
        entityType,
        record: recordMaps[entityType][id],
      }))
      .filter(entry => entry.record);

  return [
    ...buildGroupRows(
      {groupKey: 'pinned'},
      resolveReferences(pinnedReferences),
    ),
    ...buildGroupRows(
      {groupKey: 'recent'},
      resolveReferences(differenceBy(recentReferences, pinnedReferences, 'id')),
    ),
  ];
};
