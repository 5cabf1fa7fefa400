import {useNavigation} from '@react-navigation/native';
import findLastIndex from 'lodash/findLastIndex';

const SCENARIO_ROUTE_NAMES = ['ScenarioDetail', 'ScenarioChecks'];

/**
 * Returns a function that leaves the current screen for the scenario's detail
 * screen, or for its checks if the user came through them.
 */
const useReturnToScenario = scenarioId => {
  const navigation = useNavigation();
  return () => {
    const {routes, index} = navigation.getState();
    const scenarioIndex = findLastIndex(
      routes,
      ({name, params}) =>
        SCENARIO_ROUTE_NAMES.includes(name) && params.scenarioId === scenarioId,
    );
    if (scenarioIndex === -1) {
      navigation.replace('ScenarioDetail', {scenarioId});
    } else {
      navigation.pop(index - scenarioIndex);
    }
  };
};

export default useReturnToScenario;
