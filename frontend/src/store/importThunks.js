import {remapUnsavedFormIds} from '../services/cache/unsavedFormStorage';
import {postImport} from '../services/exportService';
import {ENTITY_TYPES, findRecordById} from '../utilities/entityTypes';
import {getImportedId, parseExportDocument} from '../utilities/exportDocument';
import {selectIsSignedIn} from './sessionSlice';
import {startSession} from './sessionThunks';
import {attemptStorageWrite} from './storageThunks';
import {runWrite} from './syncThunks';

const listRecords = exportDocument =>
  ENTITY_TYPES.flatMap(entityType => exportDocument[entityType] ?? []);

/**
 * Resolves to `{createdCount, updatedCount, skippedCount}`. Unsaved text from
 * an earlier session follows its record to the id that the import gives it.
 */
export const importDocument =
  (exportDocument, onProgress) => async (dispatch, getState) => {
    const {profile} = getState().session;
    const result = await dispatch(
      runWrite(() => postImport(exportDocument, onProgress)),
    );
    const documentIds = new Set(listRecords(exportDocument).map(({id}) => id));
    const mapId = id =>
      documentIds.has(id) && !findRecordById(getState().records, id)
        ? getImportedId(profile.id, id)
        : id;
    await dispatch(attemptStorageWrite(() => remapUnsavedFormIds(mapId)));
    return result;
  };

const hasEveryRecord = (recordMaps, exportDocument) =>
  listRecords(exportDocument).every(
    ({id, updatedAt}) =>
      findRecordById(recordMaps, id)?.updatedAt === updatedAt,
  );

/**
 * Imports a backup file, into a new profile with `language` when signed out,
 * and resolves to the import's counts. The file is removed only if the server
 * has every record in it: an import also skips the records that it already has.
 */
export const restoreBackupFile =
  (fileName, language) =>
  async (dispatch, getState, {deviceServices: {backupFiles}}) => {
    const exportDocument = parseExportDocument(
      await backupFiles.read(fileName),
    );
    if (!selectIsSignedIn(getState())) {
      await dispatch(startSession(language));
    }
    const result = await dispatch(importDocument(exportDocument));
    if (
      result.skippedCount === 0 ||
      hasEveryRecord(getState().records, exportDocument)
    ) {
      await backupFiles.remove(fileName);
    }
    return result;
  };
