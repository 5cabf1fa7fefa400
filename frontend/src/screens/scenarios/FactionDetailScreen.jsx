import RecordGuard from '../../components/common/screen/RecordGuard';
import FactionDetail from '../../components/factions/FactionDetail';
import AutoLinkProvider from '../../components/markdown/AutoLinkProvider';
import useTrackRecent from '../../hooks/search/useTrackRecent';

const FactionDetailScreen = ({route}) => {
  const {factionId} = route.params;
  useTrackRecent('factions', factionId);
  return (
    <RecordGuard entityType="factions" recordId={factionId}>
      {faction => (
        <AutoLinkProvider targetId={faction.scenarioId}>
          <FactionDetail faction={faction} />
        </AutoLinkProvider>
      )}
    </RecordGuard>
  );
};

export default FactionDetailScreen;
