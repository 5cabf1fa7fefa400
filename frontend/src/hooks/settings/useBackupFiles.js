import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {showToast} from '../../services/toastService';
import {restoreBackupFile} from '../../store/importThunks';
import {EXPORT_MIME_TYPE} from '../../utilities/exportDocument';
import useDeviceServices from '../useDeviceServices';
import useDialogs from '../useDialogs';
import useErrorToast from '../useErrorToast';
import useSyncStatus from '../useSyncStatus';

/** Lists the backup files, newest first. Each action takes a file name. */
const useBackupFiles = () => {
  const {t, i18n} = useTranslation();
  const dispatch = useDispatch();
  const {backupFiles, shareFile} = useDeviceServices();
  const {requestConfirmation} = useDialogs();
  const {isFirstSyncPending} = useSyncStatus();
  const isFocused = useIsFocused();
  const showErrorToast = useErrorToast();
  const [fileNames, setFileNames] = useState([]);
  const [restoringFileName, setRestoringFileName] = useState(null);

  const loadFileNames = useCallback(async () => {
    setFileNames((await backupFiles.list()).sort().reverse());
  }, [backupFiles]);

  // A first sync follows each new file, and another screen can remove one.
  useEffect(() => {
    loadFileNames().catch(showErrorToast);
  }, [isFirstSyncPending, isFocused, loadFileNames, showErrorToast]);

  const restoreBackup = async fileName => {
    setRestoringFileName(fileName);
    try {
      const {createdCount, updatedCount} = await dispatch(
        restoreBackupFile(fileName, i18n.language),
      );
      showToast({
        message: t('backup.restored', {count: createdCount + updatedCount}),
      });
      await loadFileNames();
    } finally {
      setRestoringFileName(null);
    }
  };

  const shareBackup = async fileName => {
    const content = await backupFiles.read(fileName);
    await shareFile({fileName, mimeType: EXPORT_MIME_TYPE, content});
  };

  const discardBackup = async fileName => {
    const isConfirmed = await requestConfirmation({
      title: t('backup.discardQuestion'),
      message: t('backup.discardMessage'),
      confirmLabel: t('backup.discardConfirm'),
    });
    if (isConfirmed) {
      await backupFiles.remove(fileName);
      await loadFileNames();
    }
  };

  return {
    fileNames,
    restoringFileName,
    discardBackup: fileName => discardBackup(fileName).catch(showErrorToast),
    restoreBackup: fileName => restoreBackup(fileName).catch(showErrorToast),
    shareBackup: fileName => shareBackup(fileName).catch(showErrorToast),
  };
};

export default useBackupFiles;
