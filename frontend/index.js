// Hermes has neither Intl.PluralRules (i18next) nor crypto.getRandomValues (uuid).
import 'intl-pluralrules';
import 'react-native-get-random-values';

import {API_BASE_URL} from '@env';
import {AppRegistry, Platform} from 'react-native';
import {name as appName} from './app.json';
import App from './src/App';
import nativeDeviceServices from './src/services/device/nativeDeviceServices';
import resolveApiBaseUrl from './src/services/device/resolveApiBaseUrl';

const apiBaseUrl = resolveApiBaseUrl({
  configuredUrl: API_BASE_URL,
  isDebugBuild: __DEV__,
  platform: Platform.OS,
});

const NativeApp = () => (
  <App deviceServices={nativeDeviceServices} apiBaseUrl={apiBaseUrl} />
);

AppRegistry.registerComponent(appName, () => NativeApp);
