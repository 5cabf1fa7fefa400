import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import ChipSelectField from '../../components/common/forms/ChipSelectField';
import TagsField from '../../components/common/forms/TagsField';
import TextField from '../../components/common/forms/TextField';
import RecordEditor from '../../components/editor/RecordEditor';
import ItemTagsField from '../../components/library/ItemTagsField';
import LinkTargetsField from '../../components/library/LinkTargetsField';
import useLibraryItemForm from '../../hooks/library/useLibraryItemForm';
import useRecordsByField from '../../hooks/useRecordsByField';
import {ITEM_TYPES} from '../../utilities/library/itemTypes';
import {MAX_TITLE_LENGTH} from '../../utilities/limits';

const LibraryItemEditorScreen = ({route}) => {
  const {t} = useTranslation();
  const {itemId} = route.params;
  const recordForm = useLibraryItemForm(route.params);
  const {control} = recordForm;
  const type = useWatch({control, name: 'type'});
  // A relationship can point only at an NPC, so its target keeps that type.
  const isTypeEditable =
    useRecordsByField('relationships', 'targetNpcId', itemId).length === 0;

  const hasName = type === 'npc' || type === 'location';
  const fieldLabels = {
    type: t('library.editor.type'),
    title: hasName ? t('library.editor.name') : t('library.editor.title'),
    body: hasName ? t('library.editor.description') : t('library.editor.text'),
    tags: t('library.editor.tags'),
    aliases: t('library.editor.aliases'),
  };
  const getFieldProps = name => ({control, name, label: fieldLabels[name]});
  const typeOptions = ITEM_TYPES.map(value => ({
    value,
    label: t(`library.type.${value}`),
  }));

  return (
    <RecordEditor
      recordForm={recordForm}
      title={itemId ? t(`library.editor.edit.${type}`) : t(`home.new.${type}`)}
      fieldLabels={fieldLabels}>
      {isTypeEditable && (
        <ChipSelectField {...getFieldProps('type')} options={typeOptions} />
      )}
      <TextField
        {...getFieldProps('title')}
        isRequired
        autoFocus={!itemId}
        autoCapitalize={hasName ? 'words' : 'sentences'}
        maxLength={MAX_TITLE_LENGTH}
      />
      <TextField
        {...getFieldProps('body')}
        isMarkdown
        isTall
        placeholder={t(`library.editor.bodyPlaceholder.${type}`)}
        visibility={type === 'handout' ? 'player' : undefined}
      />
      <ItemTagsField {...getFieldProps('tags')} />
      <TagsField
        {...getFieldProps('aliases')}
        autoCapitalize="words"
        placeholder={t('library.editor.aliasPlaceholder')}
        hint={t('library.editor.aliasHint')}
      />
      <LinkTargetsField
        control={control}
        itemId={itemId}
        targetType="adventure"
      />
      <LinkTargetsField
        control={control}
        itemId={itemId}
        targetType="scenario"
      />
    </RecordEditor>
  );
};

export default LibraryItemEditorScreen;
