import RecordGuard from '../../components/common/screen/RecordGuard';
import AutoLinkProvider from '../../components/markdown/AutoLinkProvider';
import ScenarioTabs from '../../components/scenarios/ScenarioTabs';
import useTrackRecent from '../../hooks/search/useTrackRecent';

const ScenarioDetailScreen = ({navigation, route}) => {
  const {scenarioId, tab = 'roles', focusedEntryId} = route.params;
  useTrackRecent('scenarios', scenarioId);
  const changeTab = selectedTab =>
    navigation.setParams({tab: selectedTab, focusedEntryId: undefined});

  return (
    <RecordGuard entityType="scenarios" recordId={scenarioId}>
      {scenario => (
        <AutoLinkProvider targetId={scenarioId}>
          <ScenarioTabs
            scenario={scenario}
            activeTab={tab}
            focusedEntryId={focusedEntryId}
            onChangeTab={changeTab}
          />
        </AutoLinkProvider>
      )}
    </RecordGuard>
  );
};

export default ScenarioDetailScreen;
