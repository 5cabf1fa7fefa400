import {useTranslation} from 'react-i18next';
import TextField from '../../components/common/forms/TextField';
import RecordEditor from '../../components/editor/RecordEditor';
import useRecordForm from '../../hooks/useRecordForm';
import {MAX_TITLE_LENGTH} from '../../utilities/limits';

const PlotEditorScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {scenarioId, plotId} = route.params;
  const recordForm = useRecordForm({
    entityType: 'plots',
    recordId: plotId,
    defaultValues: {scenarioId, title: '', organizerNotes: ''},
    onSaved: plot =>
      plot.id === plotId
        ? navigation.goBack()
        : navigation.replace('PlotDetail', {plotId: plot.id}),
  });
  const {control, isNew} = recordForm;
  const fieldLabels = {
    title: t('plots.editor.title'),
    organizerNotes: t('roles.fields.organizerNotes'),
  };

  return (
    <RecordEditor
      recordForm={recordForm}
      title={isNew ? t('plots.new') : t('plots.edit')}
      fieldLabels={fieldLabels}>
      <TextField
        control={control}
        name="title"
        label={fieldLabels.title}
        visibility="organizer"
        maxLength={MAX_TITLE_LENGTH}
        isRequired
        autoFocus={isNew}
      />
      <TextField
        control={control}
        name="organizerNotes"
        label={fieldLabels.organizerNotes}
        hint={t('plots.editor.notesHint')}
        visibility="organizer"
        isMarkdown
        isTall
      />
    </RecordEditor>
  );
};

export default PlotEditorScreen;
