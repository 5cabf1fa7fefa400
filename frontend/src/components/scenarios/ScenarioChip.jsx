import useOpenRecord from '../../hooks/useOpenRecord';
import useRecord from '../../hooks/useRecord';
import {recordIcons} from '../../styles/tokens/icons';
import Chip from '../common/Chip';

/** Names and opens the scenario that a record belongs to. */
const ScenarioChip = ({scenarioId}) => {
  const scenario = useRecord('scenarios', scenarioId);
  const openRecord = useOpenRecord();
  if (!scenario) {
    return null;
  }
  return (
    <Chip
      label={scenario.title}
      icon={recordIcons.scenarios}
      onPress={() => openRecord('scenarios', scenario)}
    />
  );
};

export default ScenarioChip;
