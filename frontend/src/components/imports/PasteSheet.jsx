import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import useDeviceServices from '../../hooks/useDeviceServices';
import useErrorToast from '../../hooks/useErrorToast';
import styles from '../../styles/components/imports';
import hasText from '../../utilities/hasText';
import Button from '../common/Button';
import Field from '../common/forms/Field';
import FieldInput from '../common/forms/FieldInput';
import Sheet from '../common/sheets/Sheet';

/** Turns pasted rows into a file for `onSubmit`. The text stays for a later correction. */
const PasteSheet = ({isVisible, onClose, onSubmit}) => {
  const {t} = useTranslation();
  const {createTextFile} = useDeviceServices();
  const showErrorToast = useErrorToast();
  const [text, setText] = useState('');

  const submitText = async () => {
    onClose();
    try {
      onSubmit(
        await createTextFile({
          name: t('imports.paste.fileName'),
          mimeType: 'text/plain',
          text,
        }),
      );
    } catch (error) {
      showErrorToast(error);
    }
  };

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('imports.paste.title')}
      footer={
        <Button
          label={t('imports.paste.submit')}
          isDisabled={!hasText(text)}
          onPress={submitText}
        />
      }>
      <Field label={t('imports.paste.label')} hint={t('imports.paste.hint')}>
        <FieldInput
          label={t('imports.paste.label')}
          value={text}
          onChangeText={setText}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.pasteInput}
        />
      </Field>
    </Sheet>
  );
};

export default PasteSheet;
