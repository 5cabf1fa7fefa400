import {useTranslation} from 'react-i18next';
import useDateFormat from '../../hooks/useDateFormat';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Sheet from '../common/sheets/Sheet';
import ConflictField from './ConflictField';

/** Asks the 'conflict' question of useSaveRecord. */
const ConflictSheet = ({recordForm, fieldLabels}) => {
  const {t} = useTranslation();
  const {formatDateTime} = useDateFormat();
  const {answer, changes, currentRecord, fieldNames, isOpen} =
    recordForm.prompt;
  // Without an overlap, keeping both loses no text, so it is the primary action.
  const hasOverlap = fieldNames.some(fieldName => fieldName in changes);

  return (
    <Sheet
      isVisible={isOpen}
      title={t('editor.conflict.title')}
      onClose={() => answer('cancel')}
      footer={
        <>
          <Button
            variant={hasOverlap ? 'primary' : 'secondary'}
            label={t('editor.conflict.reload')}
            onPress={() => answer('reload')}
          />
          <Button
            variant={hasOverlap ? 'secondary' : 'primary'}
            label={
              hasOverlap
                ? t('editor.conflict.overwrite')
                : t('editor.conflict.keepBoth')
            }
            onPress={() => answer('overwrite')}
          />
          <Button
            variant="text"
            label={t('editor.keepEditing')}
            onPress={() => answer('cancel')}
          />
        </>
      }>
      <AppText variant="secondary" color="textSubtle">
        {t('editor.conflict.message', {
          count: fieldNames.length,
          time: formatDateTime(currentRecord.updatedAt),
        })}
      </AppText>
      {fieldNames.map(fieldName => (
        <ConflictField
          key={fieldName}
          label={fieldLabels[fieldName] ?? t('editor.conflict.otherField')}
          remoteValue={currentRecord[fieldName]}
          localValue={recordForm.getValues(fieldName)}
          isEditedLocally={fieldName in changes}
        />
      ))}
    </Sheet>
  );
};

export default ConflictSheet;
