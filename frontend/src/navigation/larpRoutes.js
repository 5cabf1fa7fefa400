import PlayerViewScreen from '../screens/larp/PlayerViewScreen';
import PlotDetailScreen from '../screens/larp/PlotDetailScreen';
import PlotEditorScreen from '../screens/larp/PlotEditorScreen';
import PlotPartEditorScreen from '../screens/larp/PlotPartEditorScreen';
import RelationshipEditorScreen from '../screens/larp/RelationshipEditorScreen';
import RoleDropOutScreen from '../screens/larp/RoleDropOutScreen';
import ScenarioChecksScreen from '../screens/larp/ScenarioChecksScreen';
import ScheduleEntryEditorScreen from '../screens/larp/ScheduleEntryEditorScreen';

export default {
  RelationshipEditor: {component: RelationshipEditorScreen},
  PlotDetail: {component: PlotDetailScreen},
  PlotEditor: {component: PlotEditorScreen},
  PlotPartEditor: {component: PlotPartEditorScreen},
  ScheduleEntryEditor: {component: ScheduleEntryEditorScreen},
  ScenarioChecks: {component: ScenarioChecksScreen},
  RoleDropOut: {component: RoleDropOutScreen},
  // Even a cancelled swipe back would uncover the organizer's screen below.
  PlayerView: {component: PlayerViewScreen, options: {gestureEnabled: false}},
};
