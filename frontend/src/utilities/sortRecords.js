import getRecordTitle from './getRecordTitle';
import normalizeSearchText from './search/normalizeSearchText';

const sortKeyByRecord = new WeakMap();

/**
 * Intl.Collator calls into the platform for every comparison on Hermes, which
 * is too slow for thousands of rows. The key ignores case and accents, and pads
 * numbers so that "Guard 2" precedes "Guard 10".
 */
const getSortKey = record => {
  if (!sortKeyByRecord.has(record)) {
    const sortKey = normalizeSearchText(getRecordTitle(record)).replace(
      /\d+/g,
      digits => digits.padStart(8, '0'),
    );
    sortKeyByRecord.set(record, sortKey);
  }
  return sortKeyByRecord.get(record);
};

const compareKeys = (first, second) => {
  if (first.key === second.key) {
    return 0;
  }
  return first.key < second.key ? -1 : 1;
};

const sortByKey = (records, getKey) =>
  records
    .map(record => ({record, key: getKey(record)}))
    .sort(compareKeys)
    .map(({record}) => record);

export const sortByTitle = records => sortByKey(records, getSortKey);

export const sortFactions = factions =>
  sortByKey(sortByTitle(factions), faction => faction.sortIndex);

const SORT_FUNCTIONS = {
  lastEdited: records =>
    sortByKey(sortByTitle(records), record => -Date.parse(record.updatedAt)),
  title: sortByTitle,
  newest: records =>
    sortByKey(sortByTitle(records), record => -Date.parse(record.createdAt)),
};

export const SORT_ORDERS = Object.keys(SORT_FUNCTIONS);

/** Returns a copy of `records` in one of the SORT_ORDERS. */
export const sortRecords = (records, sortOrder) =>
  SORT_FUNCTIONS[sortOrder](records);
