import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../services/toastService';
import {purgeTrash} from '../../services/trashService';
import useDialogs from '../useDialogs';
import useRecordActions from '../useRecordActions';

/** Restores and purges deleted records, and calls `onChanged` afterwards. */
const useTrashActions = onChanged => {
  const {t} = useTranslation();
  const {requestConfirmation} = useDialogs();
  const {restoreRecords, runWrite} = useRecordActions();
  const [restoringId, setRestoringId] = useState(null);

  const restoreEntry = async id => {
    setRestoringId(id);
    await restoreRecords([id]);
    await onChanged();
    setRestoringId(null);
  };

  const purgeEntries = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('trash.emptyQuestion'),
      message: t('trash.emptyWarning'),
      confirmLabel: t('trash.emptyConfirm'),
    });
    if (isConfirmed && (await runWrite(purgeTrash)).isSuccess) {
      showToast({message: t('trash.emptied')});
      await onChanged();
    }
  };

  return {restoringId, purgeEntries, restoreEntry};
};

export default useTrashActions;
