import {useTranslation} from 'react-i18next';
import useFieldValueFormat from '../../hooks/editor/useFieldValueFormat';
import useDeviceServices from '../../hooks/useDeviceServices';
import {showToast} from '../../services/toastService';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Sheet from '../common/sheets/Sheet';

/**
 * Asks the 'deleted' question of useSaveRecord. Copying is for a record that
 * cannot be saved as new because its parent was deleted too.
 */
const DeletedElsewhereSheet = ({
  prompt: {answer, isOpen},
  values,
  fieldLabels,
}) => {
  const {t} = useTranslation();
  const {copyText} = useDeviceServices();
  const formatValue = useFieldValueFormat();

  const copyValues = async () => {
    answer('cancel');
    await copyText(
      Object.entries(fieldLabels)
        .map(
          ([fieldName, label]) => `${label}\n${formatValue(values[fieldName])}`,
        )
        .join('\n\n'),
    );
    showToast({message: t('editor.deleted.copied'), tone: 'success'});
  };

  return (
    <Sheet
      isVisible={isOpen}
      title={t('editor.deleted.title')}
      onClose={() => answer('cancel')}>
      <AppText color="textSubtle">{t('editor.deleted.message')}</AppText>
      <Button
        label={t('editor.deleted.saveAsNew')}
        onPress={() => answer('saveAsNew')}
      />
      <Button
        variant="secondary"
        label={t('editor.deleted.copyText')}
        onPress={copyValues}
      />
      <Button
        variant="text"
        label={t('editor.keepEditing')}
        onPress={() => answer('cancel')}
      />
    </Sheet>
  );
};

export default DeletedElsewhereSheet;
