import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import useDiscardQuestion from '../../hooks/editor/useDiscardQuestion';
import useIsOffline from '../../hooks/useIsOffline';
import useStyles from '../../hooks/useStyles';
import layout from '../../styles/base/layout';
import editorStyles from '../../styles/components/editor';
import Button from '../common/Button';
import FormScreen from '../common/forms/FormScreen';
import ConflictSheet from './ConflictSheet';
import DeletedElsewhereSheet from './DeletedElsewhereSheet';
import EditorNotices from './EditorNotices';

const PROMPT_SHEETS = {conflict: ConflictSheet, deleted: DeletedElsewhereSheet};

/**
 * The screen around the fields (`children`) of a useRecordForm result.
 * `fieldLabels` is `{[fieldName]: label}`; `footer` follows the fields.
 */
const RecordEditor = ({recordForm, title, fieldLabels, footer, children}) => {
  const {t} = useTranslation();
  const styles = useStyles(editorStyles);
  const isOffline = useIsOffline();
  const {discardChanges, formState, isParentDeleted, isSaving, prompt, save} =
    recordForm;
  const PromptSheet = PROMPT_SHEETS[prompt?.type];

  useDiscardQuestion({
    hasUnsavedChanges: formState.isDirty && !isSaving,
    onDiscard: discardChanges,
  });

  // Text typed during a save would be lost when the editor closes.
  useEffect(() => {
    if (isSaving) {
      Keyboard.dismiss();
    }
  }, [isSaving]);

  return (
    <>
      <FormScreen
        title={title}
        headerAction={
          <Button
            isCompact
            label={t('common.save')}
            isLoading={isSaving}
            isDisabled={isOffline || isParentDeleted}
            onPress={() => save()}
          />
        }>
        <EditorNotices recordForm={recordForm} fieldLabels={fieldLabels} />
        <View style={[layout.looseStack, isSaving && styles.lockedFields]}>
          {children}
          {footer}
        </View>
      </FormScreen>
      {PromptSheet && (
        <PromptSheet recordForm={recordForm} fieldLabels={fieldLabels} />
      )}
    </>
  );
};

export default RecordEditor;
