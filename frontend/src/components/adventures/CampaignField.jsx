import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import useRecordList from '../../hooks/useRecordList';
import {sortByTitle} from '../../utilities/sortRecords';
import ChipSelectField from '../common/forms/ChipSelectField';

/** Chooses an adventure's `campaignId`. Hidden when there is nothing to choose. */
const CampaignField = ({control, label}) => {
  const {t} = useTranslation();
  const campaigns = useRecordList('campaigns');
  const campaignId = useWatch({control, name: 'campaignId'});

  if (campaigns.length === 0 && campaignId === null) {
    return null;
  }
  return (
    <ChipSelectField
      control={control}
      name="campaignId"
      label={label}
      options={[
        {value: null, label: t('adventures.oneShot')},
        ...sortByTitle(campaigns).map(({id, title}) => ({
          value: id,
          label: title,
        })),
      ]}
    />
  );
};

export default CampaignField;
