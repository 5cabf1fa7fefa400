import FactionDetailScreen from '../screens/scenarios/FactionDetailScreen';
import FactionEditorScreen from '../screens/scenarios/FactionEditorScreen';
import FactionOrderScreen from '../screens/scenarios/FactionOrderScreen';
import RoleDetailScreen from '../screens/scenarios/RoleDetailScreen';
import RoleEditorScreen from '../screens/scenarios/RoleEditorScreen';
import ScenarioDetailScreen from '../screens/scenarios/ScenarioDetailScreen';
import ScenarioEditorScreen from '../screens/scenarios/ScenarioEditorScreen';

export default {
  FactionDetail: {component: FactionDetailScreen},
  FactionEditor: {component: FactionEditorScreen},
  FactionOrder: {component: FactionOrderScreen},
  RoleDetail: {component: RoleDetailScreen},
  RoleEditor: {component: RoleEditorScreen},
  // A swipe across the screen pans the graph, so only the edge swipes back.
  ScenarioDetail: {
    component: ScenarioDetailScreen,
    options: {fullScreenGestureEnabled: false},
  },
  ScenarioEditor: {component: ScenarioEditorScreen},
};
