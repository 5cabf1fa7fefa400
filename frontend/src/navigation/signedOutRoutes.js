import RecoveryCodeEntryScreen from '../screens/settings/RecoveryCodeEntryScreen';

export default {
  RecoveryCodeEntry: {component: RecoveryCodeEntryScreen},
};
