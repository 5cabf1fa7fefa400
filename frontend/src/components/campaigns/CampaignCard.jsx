import {useTranslation} from 'react-i18next';
import CoverCard from '../common/covers/CoverCard';

const CampaignCard = ({campaign}) => {
  const {t} = useTranslation();
  const count = campaign.adventureOrder.length;

  return (
    <CoverCard
      entityType="campaigns"
      record={campaign}
      details={[t('campaigns.adventureCount', {count})]}
    />
  );
};

export default CampaignCard;
