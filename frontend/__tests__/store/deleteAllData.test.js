import {storage} from '../../src/services/cache/deviceStorage';
import {saveUnsavedForm} from '../../src/services/cache/unsavedFormStorage';
import {deleteAllData} from '../../src/store/deletionThunks';
import {setPreference} from '../../src/store/preferencesSlice';
import {syncRecords} from '../../src/store/syncThunks';
import {buildScenario} from '../support/recordBuilders';
import setUpStore, {getScenarioTitles} from './setUpStore';

const records = {scenarios: [buildScenario({title: 'Border Feud'})]};

describe('deleteAllData', () => {
  it('leaves no key in device storage', async () => {
    const {store} = await setUpStore(records);
    await store.dispatch(setPreference('pins', ['roles:1']));
    await saveUnsavedForm('roles:new', {changes: {name: 'Edda'}});

    await store.dispatch(deleteAllData());

    expect(await storage.getAllKeys()).toEqual([]);
  });

  it('leaves no backup or export file', async () => {
    const {deviceServices, store} = await setUpStore(records);
    await deviceServices.backupFiles.write('plotlantern-backup-1.json', '{}');

    await store.dispatch(deleteAllData());

    expect(await deviceServices.backupFiles.list()).toEqual([]);
    expect(deviceServices.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
  });

  it('completes after a lost response', async () => {
    const {server, store} = await setUpStore(records);
    server.dropNextResponse('DELETE /me');

    await store.dispatch(deleteAllData());

    expect(store.getState().session.status).toBe('signedOut');
  });

  it('rejects after three failed attempts', async () => {
    const {server, store} = await setUpStore(records);
    server.stubRoute('DELETE /me', {status: 503});

    await expect(store.dispatch(deleteAllData())).rejects.toMatchObject({
      status: 503,
    });

    expect(server.getRequests('DELETE /me')).toHaveLength(3);
  });

  it('clears nothing after a reported failure, even at the next start', async () => {
    const {restartStore, server, store} = await setUpStore(records);
    server.stubRoute('DELETE /me', {status: 503}, {times: 3});
    await expect(store.dispatch(deleteAllData())).rejects.toMatchObject({
      status: 503,
    });

    const restartedStore = await restartStore();
    await restartedStore.dispatch(syncRecords());

    expect(getScenarioTitles(restartedStore)).toEqual(['Border Feud']);
  });

  it('completes after process death, without writing a backup file', async () => {
    const {deviceServices, restartStore, store} = await setUpStore(records);
    await new Promise(onCleanupStarted => {
      deviceServices.deleteTemporaryFiles.mockImplementationOnce(
        () => new Promise(() => onCleanupStarted()),
      );
      store.dispatch(deleteAllData());
    });

    await (await restartStore()).dispatch(syncRecords());

    expect(await storage.getAllKeys()).toEqual([]);
    expect(await deviceServices.backupFiles.list()).toEqual([]);
  });
});
