import RecordGuard from '../../components/common/screen/RecordGuard';
import PlotDetail from '../../components/plots/PlotDetail';

const PlotDetailScreen = ({route}) => (
  <RecordGuard entityType="plots" recordId={route.params.plotId}>
    {plot => <PlotDetail plot={plot} />}
  </RecordGuard>
);

export default PlotDetailScreen;
