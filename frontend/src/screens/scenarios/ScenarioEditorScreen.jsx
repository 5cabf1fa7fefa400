import {useTranslation} from 'react-i18next';
import NumberField from '../../components/common/forms/NumberField';
import TextField from '../../components/common/forms/TextField';
import RecordEditor from '../../components/editor/RecordEditor';
import useRecordForm from '../../hooks/useRecordForm';
import {MAX_PLAYER_COUNT, MAX_TITLE_LENGTH} from '../../utilities/limits';

const ScenarioEditorScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {scenarioId} = route.params;
  const openNewScenario = ({id}) =>
    navigation.replace('ScenarioDetail', {scenarioId: id});
  const recordForm = useRecordForm({
    entityType: 'scenarios',
    recordId: scenarioId,
    defaultValues: {title: '', premise: '', playerCount: 0},
    onSaved: scenarioId ? undefined : openNewScenario,
  });
  const {control} = recordForm;
  const labels = t('scenarios.fields', {returnObjects: true});

  return (
    <RecordEditor
      recordForm={recordForm}
      title={scenarioId ? t('scenarios.edit') : t('home.new.scenarios')}
      fieldLabels={labels}>
      <TextField
        control={control}
        name="title"
        label={labels.title}
        maxLength={MAX_TITLE_LENGTH}
        isRequired
        autoFocus={!scenarioId}
      />
      <TextField
        control={control}
        name="premise"
        label={labels.premise}
        placeholder={t('scenarios.premisePlaceholder')}
        isMarkdown
        isTall
      />
      <NumberField
        control={control}
        name="playerCount"
        label={labels.playerCount}
        max={MAX_PLAYER_COUNT}
      />
    </RecordEditor>
  );
};

export default ScenarioEditorScreen;
