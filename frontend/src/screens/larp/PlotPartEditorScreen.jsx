import {useTranslation} from 'react-i18next';
import TextField from '../../components/common/forms/TextField';
import ListRow from '../../components/common/ListRow';
import RoleAvatar from '../../components/common/RoleAvatar';
import RowGroup from '../../components/common/RowGroup';
import RecordEditor from '../../components/editor/RecordEditor';
import ProseCard from '../../components/scenarios/ProseCard';
import useRecord from '../../hooks/useRecord';
import useRecordForm from '../../hooks/useRecordForm';

const PlotPartEditorScreen = ({route}) => {
  const {t} = useTranslation();
  const {plotPartId, plotId, roleId} = route.params;
  const plot = useRecord('plots', plotId);
  const role = useRecord('roles', roleId);
  const recordForm = useRecordForm({
    entityType: 'plotParts',
    recordId: plotPartId,
    defaultValues: {playerText: ''},
  });
  const fieldLabels = {
    playerText: t('plots.part.playerText'),
    roleId: t('plots.part.role'),
  };

  return (
    <RecordEditor
      recordForm={recordForm}
      title={t('plots.part.edit')}
      fieldLabels={fieldLabels}>
      {role && (
        <RowGroup>
          <ListRow
            title={role.name}
            subtitle={plot?.title}
            leading={<RoleAvatar role={role} />}
          />
        </RowGroup>
      )}
      <TextField
        control={recordForm.control}
        name="playerText"
        label={fieldLabels.playerText}
        hint={t('plots.part.hint')}
        visibility="player"
        isMarkdown
        isTall
        autoFocus
      />
      <ProseCard
        label={t('roles.fields.organizerNotes')}
        icon="lock"
        text={plot?.organizerNotes}
      />
    </RecordEditor>
  );
};

export default PlotPartEditorScreen;
