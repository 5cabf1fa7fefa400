import {clearDeviceStorage} from '../../src/services/cache/deviceStorage';
import httpClient from '../../src/services/httpClient';
import createStore from '../../src/store/createStore';
import {selectRecordList} from '../../src/store/recordSelectors';
import {loadDeviceState, startSession} from '../../src/store/sessionThunks';
import {syncRecords} from '../../src/store/syncThunks';
import createAxiosAdapter from '../support/createAxiosAdapter';
import {createFakeDeviceServices} from '../support/fakeDeviceServices';
import TestServer from '../support/TestServer';

export const getScenarioTitles = store =>
  selectRecordList(store.getState(), 'scenarios')
    .map(scenario => scenario.title)
    .sort();

/**
 * Returns a signed-in, synced store without any UI. `restartStore` resolves to
 * a new store that has loaded device storage and has not synced yet.
 */
const setUpStore = async (records = {}) => {
  const server = new TestServer();
  const deviceServices = createFakeDeviceServices();
  httpClient.defaults.adapter = createAxiosAdapter(
    server,
    new AbortController().signal,
  );
  await clearDeviceStorage();

  const restartStore = async () => {
    const newStore = createStore({
      deviceServices,
      apiBaseUrl: 'http://api.test',
    });
    await newStore.dispatch(loadDeviceState());
    return newStore;
  };

  const store = await restartStore();
  await store.dispatch(startSession('en'));
  server.addRecords(records);
  await store.dispatch(syncRecords());
  return {deviceServices, restartStore, server, store};
};

export default setUpStore;
