import {useTranslation} from 'react-i18next';
import useCopyFormText from '../../hooks/editor/useCopyFormText';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Sheet from '../common/sheets/Sheet';

/** Asks the 'deleted' question of useSaveRecord. */
const DeletedElsewhereSheet = ({recordForm, fieldLabels}) => {
  const {t} = useTranslation();
  const copyFormText = useCopyFormText(recordForm, fieldLabels);
  const {answer, isOpen} = recordForm.prompt;

  const copyAndClose = () => {
    answer('cancel');
    copyFormText();
  };

  return (
    <Sheet
      isVisible={isOpen}
      title={t('editor.deleted.title')}
      onClose={() => answer('cancel')}
      footer={
        <>
          {!recordForm.isParentDeleted && (
            <Button
              label={t('editor.deleted.saveAsNew')}
              onPress={() => answer('saveAsNew')}
            />
          )}
          <Button
            variant="secondary"
            label={t('editor.deleted.copyText')}
            onPress={copyAndClose}
          />
          <Button
            variant="text"
            label={t('editor.keepEditing')}
            onPress={() => answer('cancel')}
          />
        </>
      }>
      <AppText variant="secondary" color="textSubtle">
        {t('editor.deleted.message')}
      </AppText>
    </Sheet>
  );
};

export default DeletedElsewhereSheet;
