import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {showToast} from '../services/toastService';
import {restoreRecord} from '../services/trashService';
import {
  createRecord,
  deleteRecord,
  importDocument,
  runWrite,
  updateRecord,
} from '../store/recordThunks';
import useErrorToast from './useErrorToast';

/**
 * The writes of store/recordThunks for use outside an editor. Each shows a
 * toast on failure and resolves to `{isSuccess, result}`; none rejects.
 */
const useRecordActions = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const showErrorToast = useErrorToast();

  return useMemo(() => {
    const runThunk = async thunk => {
      try {
        return {isSuccess: true, result: await dispatch(thunk)};
      } catch (error) {
        showErrorToast(error);
        return {isSuccess: false};
      }
    };

    const undoDeletion = async id => {
      const outcome = await runThunk(runWrite(() => restoreRecord(id)));
      if (outcome.isSuccess) {
        showToast({message: t('trash.restored')});
      }
      return outcome;
    };

    return {
      createRecord: (entityType, values) =>
        runThunk(createRecord(entityType, values)),
      updateRecord: (entityType, id, changes) =>
        runThunk(updateRecord(entityType, id, changes)),
      deleteRecord: async (entityType, id, params) => {
        const outcome = await runThunk(deleteRecord(entityType, id, params));
        if (outcome.isSuccess) {
          showToast({
            message: t('trash.deleted'),
            actionLabel: t('trash.undo'),
            onAction: () => undoDeletion(id),
          });
        }
        return outcome;
      },
      restoreRecord: undoDeletion,
      runWrite: sendRequest => runThunk(runWrite(sendRequest)),
      importDocument: exportDocument =>
        runThunk(importDocument(exportDocument)),
    };
  }, [dispatch, showErrorToast, t]);
};

export default useRecordActions;
