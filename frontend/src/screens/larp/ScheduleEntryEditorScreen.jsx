import {useTranslation} from 'react-i18next';
import Button from '../../components/common/Button';
import TextField from '../../components/common/forms/TextField';
import RecordEditor from '../../components/editor/RecordEditor';
import PlotField from '../../components/schedule/PlotField';
import StartOffsetField from '../../components/schedule/StartOffsetField';
import useIsOffline from '../../hooks/useIsOffline';
import useRecordForm from '../../hooks/useRecordForm';
import {MAX_TITLE_LENGTH} from '../../utilities/limits';

const ScheduleEntryEditorScreen = ({route}) => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const {scenarioId, entryId} = route.params;
  const recordForm = useRecordForm({
    entityType: 'scheduleEntries',
    recordId: entryId,
    defaultValues: {
      scenarioId,
      title: '',
      startOffsetMinutes: 0,
      organizerNotes: '',
      plotId: null,
    },
  });
  const {control, getValues, isNew, isSaving, saveAndAddAnother} = recordForm;
  const fieldLabels = {
    title: t('schedule.editor.title'),
    startOffsetMinutes: t('schedule.editor.start'),
    organizerNotes: t('roles.fields.organizerNotes'),
    plotId: t('schedule.editor.plot'),
  };

  return (
    <RecordEditor
      recordForm={recordForm}
      title={isNew ? t('schedule.new') : t('schedule.edit')}
      fieldLabels={fieldLabels}
      footer={
        !entryId && (
          <Button
            variant="secondary"
            label={t('schedule.editor.saveAndAddAnother')}
            isDisabled={isOffline || isSaving}
            onPress={() =>
              saveAndAddAnother({
                startOffsetMinutes: getValues('startOffsetMinutes'),
              })
            }
          />
        )
      }>
      <TextField
        control={control}
        name="title"
        label={fieldLabels.title}
        maxLength={MAX_TITLE_LENGTH}
        isRequired
        autoFocus={isNew}
      />
      <StartOffsetField
        control={control}
        label={fieldLabels.startOffsetMinutes}
      />
      <TextField
        control={control}
        name="organizerNotes"
        label={fieldLabels.organizerNotes}
        visibility="organizer"
        isMarkdown
      />
      <PlotField
        control={control}
        scenarioId={scenarioId}
        label={fieldLabels.plotId}
      />
    </RecordEditor>
  );
};

export default ScheduleEntryEditorScreen;
