import AdventureDetail from '../../components/adventures/AdventureDetail';
import RecordGuard from '../../components/common/screen/RecordGuard';

const AdventureDetailScreen = ({route}) => (
  <RecordGuard entityType="adventures" recordId={route.params.adventureId}>
    {adventure => <AdventureDetail adventure={adventure} />}
  </RecordGuard>
);

export default AdventureDetailScreen;
