import {useTranslation} from 'react-i18next';
import TextField from '../../components/common/forms/TextField';
import RecordEditor from '../../components/editor/RecordEditor';
import useRecordForm from '../../hooks/useRecordForm';
import {MAX_TITLE_LENGTH} from '../../utilities/limits';

const CampaignEditorScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {campaignId} = route.params ?? {};
  const recordForm = useRecordForm({
    entityType: 'campaigns',
    recordId: campaignId,
    defaultValues: {title: '', description: ''},
    onSaved: ({id}) =>
      id === campaignId
        ? navigation.goBack()
        : navigation.replace('CampaignDetail', {campaignId: id}),
  });
  const fieldLabels = {
    title: t('campaigns.fields.title'),
    description: t('campaigns.fields.description'),
  };

  return (
    <RecordEditor
      recordForm={recordForm}
      title={campaignId ? t('campaigns.edit') : t('home.new.campaigns')}
      fieldLabels={fieldLabels}>
      <TextField
        control={recordForm.control}
        name="title"
        label={fieldLabels.title}
        maxLength={MAX_TITLE_LENGTH}
        isRequired
        autoFocus={!campaignId}
      />
      <TextField
        control={recordForm.control}
        name="description"
        label={fieldLabels.description}
        placeholder={t('campaigns.descriptionPlaceholder')}
        isMarkdown
        isTall
      />
    </RecordEditor>
  );
};

export default CampaignEditorScreen;
