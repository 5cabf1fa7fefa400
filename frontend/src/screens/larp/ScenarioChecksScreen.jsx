import ScenarioChecks from '../../components/checks/ScenarioChecks';
import RecordGuard from '../../components/common/screen/RecordGuard';

const ScenarioChecksScreen = ({route}) => (
  <RecordGuard entityType="scenarios" recordId={route.params.scenarioId}>
    {scenario => <ScenarioChecks scenarioId={scenario.id} />}
  </RecordGuard>
);

export default ScenarioChecksScreen;
