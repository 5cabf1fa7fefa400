import {AppRegistry} from 'react-native';
import {name as appName} from '../../app.json';
import App from '../../src/App';
import browserDeviceServices from './browserDeviceServices';
import signInFromUrl from './signInFromUrl';

const {apiBaseUrl} = window.previewConfig;

AppRegistry.registerComponent(appName, () => App);

// When the sign-in fails, the app starts with the session that it has stored.
signInFromUrl(apiBaseUrl).finally(() =>
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
    initialProps: {deviceServices: browserDeviceServices, apiBaseUrl},
  }),
);
