import {remapUnsavedFormIds} from '../services/cache/unsavedFormStorage';
import {getImportedId, parseExportDocument} from '../utilities/exportDocument';
import {importDocument} from './recordThunks';
import {selectIsSignedIn} from './sessionSlice';
import {startSession} from './sessionThunks';
import {attemptStorageWrite} from './storageThunks';

// Text that was unsaved when the old session ended follows its record.
const remapUnsavedForms = () => (dispatch, getState) => {
  const {records, session} = getState();
  const mapId = id => {
    const importedId = getImportedId(session.profile.id, id);
    const isImported = Object.values(records).some(
      recordMap => importedId in recordMap,
    );
    return isImported ? importedId : id;
  };
  return dispatch(attemptStorageWrite(() => remapUnsavedFormIds(mapId)));
};

/**
 * Imports a backup file, into a new profile with `language` when signed out,
 * and resolves to the import's counts. The file is removed only if the server
 * took every record.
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
    await dispatch(remapUnsavedForms());
    if (result.skippedCount === 0) {
      await backupFiles.remove(fileName);
    }
    return result;
  };
