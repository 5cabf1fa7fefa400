import {useTranslation} from 'react-i18next';
import useSyncStatus from '../../hooks/useSyncStatus';
import Notice from '../common/Notice';

const EditorNotices = ({recordForm}) => {
  const {t} = useTranslation();
  const {isOffline, isStorageFull} = useSyncStatus();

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
          onAction={recordForm.discardChanges}
        />
      )}
    </>
  );
};

export default EditorNotices;
