import CampaignDetail from '../../components/campaigns/CampaignDetail';
import RecordGuard from '../../components/common/screen/RecordGuard';

const CampaignDetailScreen = ({route}) => (
  <RecordGuard entityType="campaigns" recordId={route.params.campaignId}>
    {campaign => <CampaignDetail campaign={campaign} />}
  </RecordGuard>
);

export default CampaignDetailScreen;
