import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import RecordEditor from '../../components/editor/RecordEditor';
import DirectionFields from '../../components/relationships/DirectionFields';
import useRelationshipForm from '../../hooks/relationships/useRelationshipForm';
import useRecordMaps from '../../hooks/useRecordMaps';
import resolveConnections from '../../utilities/relationships/resolveConnections';

const RelationshipEditorScreen = ({route}) => {
  const {t} = useTranslation();
  const recordMaps = useRecordMaps();
  // Read once, so that the typed text stays visible if a role is deleted elsewhere.
  const [pair] = useState(
    () => resolveConnections([route.params], recordMaps)[0],
  );
  const {recordForm, outgoingControl, incomingControl} =
    useRelationshipForm(pair);
  const {source, target, isNpc} = pair;

  return (
    <RecordEditor
      recordForm={recordForm}
      title={
        recordForm.isNew ? t('relationships.new') : t('relationships.edit')
      }
      fieldLabels={{
        playerText: t('relationships.playerText'),
        organizerNotes: t('roles.fields.organizerNotes'),
      }}>
      <DirectionFields
        control={outgoingControl}
        source={source}
        target={target}
      />
      {!isNpc && (
        <DirectionFields
          control={incomingControl}
          source={target}
          target={source}
        />
      )}
    </RecordEditor>
  );
};

export default RelationshipEditorScreen;
