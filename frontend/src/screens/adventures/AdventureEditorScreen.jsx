import {useTranslation} from 'react-i18next';
import CampaignField from '../../components/adventures/CampaignField';
import SceneEditor from '../../components/adventures/SceneEditor';
import SceneOrderSheet from '../../components/adventures/SceneOrderSheet';
import TextField from '../../components/common/forms/TextField';
import LinkButton from '../../components/common/LinkButton';
import RecordEditor from '../../components/editor/RecordEditor';
import useSceneArray from '../../hooks/adventures/useSceneArray';
import useRecordForm from '../../hooks/useRecordForm';
import useSheetState from '../../hooks/useSheetState';
import {MAX_TITLE_LENGTH} from '../../utilities/limits';

const AdventureEditorScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {adventureId, campaignId = null, sceneIndex} = route.params ?? {};
  const recordForm = useRecordForm({
    entityType: 'adventures',
    recordId: adventureId,
    defaultValues: {title: '', campaignId, summary: '', scenes: []},
    onSaved: ({id}) =>
      id === adventureId || campaignId
        ? navigation.goBack()
        : navigation.replace('AdventureDetail', {adventureId: id}),
  });
  const {control} = recordForm;
  const sceneArray = useSceneArray(recordForm, sceneIndex);
  const orderSheet = useSheetState();
  const fieldLabels = {
    title: t('adventures.fields.title'),
    campaignId: t('adventures.fields.campaign'),
    summary: t('adventures.fields.summary'),
    scenes: t('adventures.scenes'),
  };

  return (
    <>
      <RecordEditor
        recordForm={recordForm}
        title={adventureId ? t('adventures.edit') : t('home.new.adventures')}
        fieldLabels={fieldLabels}>
        <TextField
          control={control}
          name="title"
          label={fieldLabels.title}
          maxLength={MAX_TITLE_LENGTH}
          isRequired
          autoFocus={!adventureId}
        />
        <CampaignField control={control} label={fieldLabels.campaignId} />
        <TextField
          control={control}
          name="summary"
          label={fieldLabels.summary}
          placeholder={t('adventures.summaryPlaceholder')}
          isMarkdown
        />
        <SceneEditor
          sceneArray={sceneArray}
          headerAction={
            sceneArray.scenes.length > 1 && (
              <LinkButton
                label={t('adventures.reorder')}
                onPress={orderSheet.openSheet}
              />
            )
          }
        />
      </RecordEditor>
      <SceneOrderSheet sceneArray={sceneArray} {...orderSheet.sheetProps} />
    </>
  );
};

export default AdventureEditorScreen;
