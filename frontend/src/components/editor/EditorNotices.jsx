import {useTranslation} from 'react-i18next';
import useCopyFormText from '../../hooks/editor/useCopyFormText';
import useDialogs from '../../hooks/useDialogs';
import useSyncStatus from '../../hooks/useSyncStatus';
import Notice from '../common/Notice';

const EditorNotices = ({recordForm, fieldLabels}) => {
  const {t} = useTranslation();
  const {isOffline, isStorageFull} = useSyncStatus();
  const {requestConfirmation} = useDialogs();
  const copyFormText = useCopyFormText(recordForm, fieldLabels);
  const {isDeletedElsewhere, isParentDeleted, isRestored} = recordForm;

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
      {isParentDeleted && (
        <Notice
          icon="trash-can"
          message={t('editor.deleted.parentNotice')}
          actionLabel={t('editor.deleted.copyText')}
          onAction={copyFormText}
        />
      )}
      {isDeletedElsewhere && !isParentDeleted && (
        <Notice icon="trash-can" message={t('editor.deleted.notice')} />
      )}
      {isRestored && (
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
