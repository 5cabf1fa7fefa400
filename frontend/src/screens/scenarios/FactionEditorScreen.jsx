import {useTranslation} from 'react-i18next';
import SwitchField from '../../components/common/forms/SwitchField';
import TextField from '../../components/common/forms/TextField';
import RecordEditor from '../../components/editor/RecordEditor';
import FactionColorField from '../../components/factions/FactionColorField';
import useFactions from '../../hooks/scenarios/useFactions';
import useRecordForm from '../../hooks/useRecordForm';
import {factionColors} from '../../styles/tokens/colors';
import getNextFactionValues from '../../utilities/getNextFactionValues';
import {MAX_NAME_LENGTH} from '../../utilities/limits';

const FactionEditorScreen = ({route}) => {
  const {t} = useTranslation();
  const {scenarioId, factionId} = route.params;
  const factions = useFactions(scenarioId);
  const recordForm = useRecordForm({
    entityType: 'factions',
    recordId: factionId,
    defaultValues: {
      scenarioId,
      name: '',
      isSecret: false,
      description: '',
      playerText: '',
      ...getNextFactionValues(factions, Object.values(factionColors)),
    },
  });
  const {control, setValue} = recordForm;
  const labels = t('factions.fields', {returnObjects: true});

  return (
    <RecordEditor
      recordForm={recordForm}
      title={factionId ? t('factions.edit') : t('factions.new')}
      fieldLabels={labels}>
      <TextField
        control={control}
        name="name"
        label={labels.name}
        maxLength={MAX_NAME_LENGTH}
        isRequired
        autoCapitalize="words"
        autoFocus={!factionId}
      />
      <FactionColorField
        control={control}
        setValue={setValue}
        label={labels.colour}
      />
      <SwitchField
        control={control}
        name="isSecret"
        label={labels.isSecret}
        hint={t('factions.secretHint')}
      />
      <TextField
        control={control}
        name="description"
        label={labels.description}
        visibility="organizer"
        isMarkdown
      />
      <TextField
        control={control}
        name="playerText"
        label={labels.playerText}
        visibility="player"
        isMarkdown
      />
    </RecordEditor>
  );
};

export default FactionEditorScreen;
