import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/common/Button';
import TextField from '../../components/common/forms/TextField';
import RecordEditor from '../../components/editor/RecordEditor';
import RoleFactionFields from '../../components/roles/RoleFactionFields';
import useReturnToScenario from '../../hooks/scenarios/useReturnToScenario';
import useIsOffline from '../../hooks/useIsOffline';
import useRecordForm from '../../hooks/useRecordForm';
import {MAX_NAME_LENGTH} from '../../utilities/limits';

const PROSE_FIELDS = [
  {name: 'brief', visibility: 'organizer'},
  {name: 'goals', visibility: 'organizer'},
  {name: 'secrets', visibility: 'organizer'},
  {name: 'playerText', visibility: 'player'},
  {name: 'organizerNotes', visibility: 'organizer'},
];

const RoleEditorScreen = ({route}) => {
  const {t} = useTranslation();
  const {scenarioId, roleId, factionId = null} = route.params;
  const isOffline = useIsOffline();
  // As a key, it remounts and so refocuses the name field for the next role.
  const [submissionCount, setSubmissionCount] = useState(0);
  const returnToScenario = useReturnToScenario(scenarioId);
  const recordForm = useRecordForm({
    entityType: 'roles',
    recordId: roleId,
    defaultValues: {
      scenarioId,
      name: '',
      factionId,
      additionalFactionIds: [],
      playerName: '',
      brief: '',
      goals: '',
      secrets: '',
      playerText: '',
      organizerNotes: '',
    },
    onSaved: returnToScenario,
  });
  const {control} = recordForm;
  const labels = t('roles.fields', {returnObjects: true});
  const focusedFieldName = roleId ? route.params.focusedFieldName : 'name';

  const saveAndAddAnother = async () => {
    await recordForm.saveAndAddAnother({
      factionId: recordForm.getValues('factionId'),
    });
    setSubmissionCount(count => count + 1);
  };

  return (
    <RecordEditor
      recordForm={recordForm}
      title={roleId ? t('roles.edit') : t('roles.new')}
      fieldLabels={labels}
      footer={
        !roleId && (
          <Button
            variant="secondary"
            icon="user-plus"
            label={t('roles.saveAndAddAnother')}
            isDisabled={isOffline || recordForm.isSaving}
            onPress={saveAndAddAnother}
          />
        )
      }>
      <TextField
        key={submissionCount}
        control={control}
        name="name"
        label={labels.name}
        maxLength={MAX_NAME_LENGTH}
        isRequired
        autoCapitalize="words"
        autoFocus={focusedFieldName === 'name'}
      />
      <RoleFactionFields recordForm={recordForm} scenarioId={scenarioId} />
      {PROSE_FIELDS.map(({name, visibility}) => (
        <TextField
          key={name}
          control={control}
          name={name}
          label={labels[name]}
          visibility={visibility}
          isMarkdown
          autoFocus={focusedFieldName === name}
        />
      ))}
      <TextField
        control={control}
        name="playerName"
        label={labels.playerName}
        placeholder={t('roles.filter.conditions.notCast')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoFocus={focusedFieldName === 'playerName'}
      />
    </RecordEditor>
  );
};

export default RoleEditorScreen;
