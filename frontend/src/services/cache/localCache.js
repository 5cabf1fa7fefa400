import {mapEntityTypes} from '../../utilities/entityTypes';
import {
  listKeys,
  readEntries,
  readValue,
  removeKeys,
  writeEntries,
  writeValue,
} from './deviceStorage';

// An entry of another version counts as unreadable, and a full sync replaces it.
const FORMAT_VERSION = 1;
const CURSOR_KEY = 'syncCursor';
const RECORD_KEY_PREFIX = 'record:';

const getRecordKey = (entityType, id) =>
  `${RECORD_KEY_PREFIX}${entityType}:${id}`;

const createEntry = payload => ({
  formatVersion: FORMAT_VERSION,
  syncedAt: new Date().toISOString(),
  payload,
});

const getPayload = entry =>
  entry?.formatVersion === FORMAT_VERSION ? entry.payload : null;

/**
 * Loads every readable record. After an unreadable entry `cursor` is null, so
 * that the next sync downloads everything again.
 */
export const loadCache = async () => {
  const recordMaps = mapEntityTypes(() => ({}));
  let isComplete = true;
  for (const [key, entry] of await readEntries(RECORD_KEY_PREFIX)) {
    const [, entityType, id] = key.split(':');
    const record = getPayload(entry);
    if (entityType in recordMaps && record?.id === id) {
      recordMaps[entityType][id] = record;
    } else {
      isComplete = false;
    }
  }
  const cursorEntry = await readValue(CURSOR_KEY);
  return {
    recordMaps,
    cursor: isComplete ? getPayload(cursorEntry) : null,
    syncedAt: cursorEntry?.syncedAt ?? null,
  };
};

/**
 * Stores changed records, then the `cursor` that covers them, if there is one.
 * In this order, an interruption only makes the next sync repeat a page.
 */
export const writeChanges = async ({records = {}, deletedIds = {}, cursor}) => {
  await removeKeys(
    Object.entries(deletedIds).flatMap(([entityType, ids]) =>
      ids.map(id => getRecordKey(entityType, id)),
    ),
  );
  await writeEntries(
    Object.entries(records).flatMap(([entityType, recordList]) =>
      recordList.map(record => [
        getRecordKey(entityType, record.id),
        createEntry(record),
      ]),
    ),
  );
  if (cursor) {
    await writeValue(CURSOR_KEY, createEntry(cursor));
  }
};

/** Removes the cursor first, so that it never covers a missing record. */
export const clearCache = async () =>
  removeKeys([CURSOR_KEY, ...(await listKeys(RECORD_KEY_PREFIX))]);
