import {useTranslation} from 'react-i18next';
import useDialogs from '../../hooks/useDialogs';
import useSyncStatus from '../../hooks/useSyncStatus';
import Notice from '../common/Notice';

const EditorNotices = ({recordForm}) => {
  const {t} = useTranslation();
  const {isOffline, isStorageFull} = useSyncStatus();
  const {requestConfirmation} = useDialogs();

  const confirmDiscard = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('editor.discard.title'),
      confirmLabel: t('editor.discard.confirm'),
      cancelLabel: t('editor.keepEditing'),
    });
    if (isConfirmed) {
      recordForm.discardChanges();
    }
  };

  return (
    <>
      {isStorageFull && (
        <Notice
          tone="error"
          icon="hard-drive"
          message={t('editor.storageFull')}
        />
      )}
      {isOffline && !isStorageFull && (
        <Notice
          tone="neutral"
          icon="floppy-disk"
          message={t('editor.offline')}
        />
      )}
      {recordForm.isDeletedElsewhere && (
        <Notice icon="trash-can" message={t('editor.deleted.notice')} />
      )}
      {recordForm.isRestored && (
        <Notice
          icon="clock-rotate-left"
          message={t('editor.restored')}
          actionLabel={t('editor.discardRestored')}
          onAction={confirmDiscard}
        />
      )}
    </>
  );
};

export default EditorNotices;
