import {useTranslation} from 'react-i18next';
import useTrackRecent from '../../hooks/search/useTrackRecent';
import useOpenRecord from '../../hooks/useOpenRecord';
import useRecord from '../../hooks/useRecord';
import Button from '../common/Button';
import Sheet from '../common/sheets/Sheet';
import ItemPreview from './ItemPreview';
import RolePreview from './RolePreview';

/** A role or library item, shown over the text that names it. */
const RecordPreviewSheet = ({entityType, recordId, isVisible, onClose}) => {
  const {t} = useTranslation();
  const record = useRecord(entityType, recordId);
  const openRecord = useOpenRecord();
  useTrackRecent(entityType, recordId);

  if (!record) {
    return null;
  }

  const openFullRecord = () => {
    onClose();
    openRecord(entityType, record);
  };

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          label={t('common.open')}
          onPress={openFullRecord}
        />
      }>
      {entityType === 'roles' ? (
        <RolePreview role={record} />
      ) : (
        <ItemPreview item={record} />
      )}
    </Sheet>
  );
};

export default RecordPreviewSheet;
