import DeleteAllDataScreen from '../screens/settings/DeleteAllDataScreen';
import FeedbackScreen from '../screens/settings/FeedbackScreen';
import JsonImportScreen from '../screens/settings/JsonImportScreen';
import RecoveryCodeScreen from '../screens/settings/RecoveryCodeScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import TrashScreen from '../screens/settings/TrashScreen';

export default {
  DeleteAllData: {component: DeleteAllDataScreen},
  Feedback: {component: FeedbackScreen},
  JsonImport: {component: JsonImportScreen},
  RecoveryCode: {component: RecoveryCodeScreen},
  Settings: {component: SettingsScreen},
  Trash: {component: TrashScreen},
};
