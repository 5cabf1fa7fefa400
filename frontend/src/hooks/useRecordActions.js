import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {showToast} from '../services/toastService';
import {importDocument} from '../store/importThunks';
import {
  createRecord,
  deleteRecord,
  restoreRecords,
  runWrite,
  updateRecord,
} from '../store/recordThunks';
import useErrorToast from './useErrorToast';

/**
 * The store's writes, for use outside an editor. Each shows a
 * toast on failure and resolves to `{isSuccess, result}`; none rejects.
 */
const useRecordActions = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const showErrorToast = useErrorToast();

  return useMemo(() => {
    const runThunk = async (thunk, successToast) => {
      try {
        const result = await dispatch(thunk);
        if (successToast) {
          showToast(successToast);
        }
        return {isSuccess: true, result};
      } catch (error) {
        showErrorToast(error);
        return {isSuccess: false};
      }
    };

    const runRestore = ids =>
      runThunk(restoreRecords(ids), {message: t('trash.restored')});

    const runDeletion = (entityType, ids, params) =>
      runThunk(
        () =>
          Promise.all(
            ids.map(id => dispatch(deleteRecord(entityType, id, params))),
          ),
        {
          message: t('trash.deleted'),
          actionLabel: t('trash.undo'),
          onAction: () => runRestore(ids),
        },
      );

    return {
      createRecord: (entityType, values) =>
        runThunk(createRecord(entityType, values)),
      updateRecord: (entityType, id, changes) =>
        runThunk(updateRecord(entityType, id, changes)),
      deleteRecord: (entityType, id, params) =>
        runDeletion(entityType, [id], params),
      deleteRecords: runDeletion,
      restoreRecords: runRestore,
      runWrite: sendRequest => runThunk(runWrite(sendRequest)),
      importDocument: exportDocument =>
        runThunk(importDocument(exportDocument)),
    };
  }, [dispatch, showErrorToast, t]);
};

export default useRecordActions;
