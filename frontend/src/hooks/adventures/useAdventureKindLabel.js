import {useTranslation} from 'react-i18next';
import useRecord from '../useRecord';

/** Returns "One-shot", or the campaign's title with the part number. */
const useAdventureKindLabel = adventure => {
  const {t} = useTranslation();
  const campaign = useRecord('campaigns', adventure.campaignId);

  if (!campaign) {
    return t('adventures.oneShot');
  }
  // A new adventure enters `adventureOrder` with the sync that follows its save.
  const index = campaign.adventureOrder.indexOf(adventure.id);
  return index === -1
    ? campaign.title
    : `${campaign.title} · ${t('campaigns.part', {partNumber: index + 1})}`;
};

export default useAdventureKindLabel;
