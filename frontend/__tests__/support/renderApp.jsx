import {
  configure,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import AppProviders from '../../src/components/app/AppProviders';
import RootNavigator from '../../src/navigation/RootNavigator';
import {clearDeviceStorage} from '../../src/services/cache/deviceStorage';
import {writeChanges} from '../../src/services/cache/localCache';
import {savePreference} from '../../src/services/cache/preferenceStorage';
import {saveSession} from '../../src/services/cache/sessionStorage';
import httpClient from '../../src/services/httpClient';
import createStore from '../../src/store/createStore';
import createAxiosAdapter from './createAxiosAdapter';
import {createFakeDeviceServices} from './fakeDeviceServices';
import {mockSystemEvents, runAndFlush} from './systemEvents';
import TestServer from './TestServer';

// The default of 1 s is too short for a screen's first render on a busy machine.
configure({asyncUtilTimeout: 10_000});

let exitController;

beforeEach(clearDeviceStorage);
afterEach(() => exitController?.abort());

const launchApp = async ({server, deviceServices, routes}) => {
  exitController = new AbortController();
  httpClient.defaults.adapter = createAxiosAdapter(
    server,
    exitController.signal,
  );
  const store = createStore({deviceServices, apiBaseUrl: 'http://localhost'});
  const initialState = routes && {
    index: routes.length,
    routes: [{name: 'Home'}, ...routes],
  };
  render(
    <AppProviders store={store} deviceServices={deviceServices}>
      <RootNavigator initialState={initialState} />
    </AppProviders>,
  );
  // The first flush loads the device's state; the second completes the sync that follows.
  await runAndFlush();
  await runAndFlush();
  return store;
};

/**
 * Renders the whole app against the in-memory fake, and resolves after its first sync.
 *
 * @param {object} [options]
 * @param {object} [options.records] The server's records, by sync key.
 * @param {{name: string, params?: object}[]} [options.routes] Screens to open on top of Home.
 * @param {boolean} [options.isSignedIn]
 * @param {'en' | 'de' | 'es'} [options.language]
 * @param {object} [options.profile] Values of the profile, such as `aiUsesToday`.
 * @param {object} [options.preferences] Device-local preferences, by key.
 * @param {TestServer} [options.server] Pass one to stub a route before the app starts.
 * @param {object} [options.deviceServices] Replaces individual fake device services.
 */
const renderApp = async ({
  records = {},
  routes,
  isSignedIn = true,
  language,
  profile,
  preferences,
  server = new TestServer(),
  deviceServices: deviceServiceOverrides,
} = {}) => {
  if (isSignedIn) {
    const session = server.api.createSession({
      language: language ?? 'en',
      ...profile,
    });
    server.addRecords(records);
    await saveSession({token: session.token, profile: session.profile});
  }
  if (routes) {
    // A user can only navigate to a record that the device already has.
    await writeChanges(server.session.table.getChanges(0));
  }
  const storedPreferences = {...(language && {language}), ...preferences};
  for (const [key, value] of Object.entries(storedPreferences)) {
    await savePreference(key, value);
  }

  const deviceServices = {
    ...createFakeDeviceServices(),
    ...deviceServiceOverrides,
  };
  const systemEvents = mockSystemEvents(server);
  const store = await launchApp({server, deviceServices, routes});

  /** Simulates process death: only storage and backup files survive. Resolves to the new store. */
  const restartApp = (options = {}) => {
    exitController.abort();
    screen.unmount();
    return launchApp({server, deviceServices, routes: options.routes});
  };

  const user = userEvent.setup();
  return {user, server, store, deviceServices, restartApp, ...systemEvents};
};

export default renderApp;
