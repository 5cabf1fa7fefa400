import {useTranslation} from 'react-i18next';
import useRelationshipForm from '../../hooks/relationships/useRelationshipForm';
import RecordEditor from '../editor/RecordEditor';
import DirectionFields from './DirectionFields';

const RelationshipForm = ({source, target, isNpc}) => {
  const {t} = useTranslation();
  const {recordForm, outgoingControl, incomingControl} = useRelationshipForm({
    source,
    target,
    isNpc,
  });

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

export default RelationshipForm;
