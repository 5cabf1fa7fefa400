import ApiError from '../services/ApiError';
import {writeChanges} from '../services/cache/localCache';
import * as recordService from '../services/recordService';
import retryRequest from '../services/retryRequest';
import {restoreRecord} from '../services/trashService';
import createId from '../utilities/createId';
import {findConflictingFields, hasValues} from '../utilities/recordChanges';
import {selectRecord} from './recordSelectors';
import {recordsChanged} from './recordsReducer';
import {attemptStorageWrite} from './storageThunks';
import {connectionLost} from './syncSlice';
import {runWrite} from './syncThunks';

export {runWrite};

const RETRY_DELAYS_MS = [300];

const applyChanges = changes => dispatch => {
  dispatch(recordsChanged(changes));
  return dispatch(attemptStorageWrite(() => writeChanges(changes)));
};

/** Repeats `sendRequest` once, in case only its response was lost. */
const sendWithRetry = sendRequest => async dispatch => {
  try {
    return await retryRequest(sendRequest, RETRY_DELAYS_MS);
  } catch (error) {
    if (error.isConnectionFailure) {
      dispatch(connectionLost());
    }
    throw error;
  }
};

const saveRecord = (entityType, sendRequest) => dispatch =>
  dispatch(
    runWrite(async () => {
      const record = await dispatch(sendWithRetry(sendRequest));
      await dispatch(applyChanges({records: {[entityType]: [record]}}));
      return record;
    }),
  );

/**
 * Creates a record and resolves to it. `values` may bring its own `id`; that of
 * a deleted record rejects with `not_found`.
 */
export const createRecord = (entityType, values) => {
  const record = {id: createId(), ...values};
  return saveRecord(entityType, async () => {
    try {
      return await recordService.postRecord(entityType, record);
    } catch (error) {
      if (!error.body?.currentRecord) {
        throw error;
      }
      // The record in the error body does not tell whether it is deleted.
      const currentRecord = await recordService.fetchRecord(
        entityType,
        record.id,
      );
      if (!hasValues(currentRecord, values)) {
        throw error;
      }
      return currentRecord;
    }
  });
};

const putChanges = (entityType, {loadedRecord, currentRecord, changes}) => {
  const fieldNames = findConflictingFields(
    loadedRecord,
    currentRecord,
    changes,
  );
  if (fieldNames.length > 0) {
    throw new ApiError({
      code: 'conflict',
      message: `${fieldNames.join(', ')} changed after ${loadedRecord.updatedAt}`,
      status: 409,
      body: {currentRecord},
    });
  }
  return recordService.putRecord(entityType, {...currentRecord, ...changes});
};

/**
 * Applies `changes` to the newest version of a record and resolves to the
 * result. Rejects with `conflict` if the record was edited elsewhere since
 * `baseRecord`, which defaults to the store's copy when the write starts.
 * `changes` can also be a function of that copy.
 */
export const updateRecord =
  (entityType, id, changes, baseRecord) => (dispatch, getState) => {
    const sendRequest = async () => {
      const storedRecord = selectRecord(getState(), entityType, id);
      if (!storedRecord) {
        throw new ApiError({
          code: 'not_found',
          message: `${entityType} has no record with id ${id}`,
          status: 404,
        });
      }
      const edit = {
        loadedRecord: baseRecord ?? storedRecord,
        changes:
          typeof changes === 'function' ? changes(storedRecord) : changes,
      };
      try {
        return await putChanges(entityType, {
          ...edit,
          currentRecord: storedRecord,
        });
      } catch (error) {
        const currentRecord = error.body?.currentRecord;
        if (!currentRecord) {
          throw error;
        }
        return putChanges(entityType, {...edit, currentRecord});
      }
    };
    return dispatch(saveRecord(entityType, sendRequest));
  };

/** Deletes a record. One that is already deleted counts as a success. */
export const deleteRecord = (entityType, id, params) => dispatch => {
  const sendRequest = async () => {
    try {
      await recordService.deleteRecord(entityType, id, params);
    } catch (error) {
      if (error.code !== 'not_found') {
        throw error;
      }
    }
  };
  return dispatch(
    runWrite(async () => {
      await dispatch(sendWithRetry(sendRequest));
      await dispatch(applyChanges({deletedIds: {[entityType]: [id]}}));
    }),
  );
};

/** Restores deleted records, each with the records that were deleted with it. */
export const restoreRecords = ids =>
  runWrite(async () => {
    for (const id of ids) {
      await restoreRecord(id);
    }
  });
