import {restoreBackupFile} from '../../src/store/importThunks';
import {startSession} from '../../src/store/sessionThunks';
import {syncRecords} from '../../src/store/syncThunks';
import {buildScenario} from '../support/recordBuilders';
import setUpStore, {getScenarioTitles} from './setUpStore';

const feud = buildScenario({title: 'Border Feud'});
const masque = buildScenario({title: 'Masque'});
const records = {scenarios: [feud, masque]};

const readBackupDocuments = async ({backupFiles}) => {
  const texts = await Promise.all(
    (await backupFiles.list()).map(backupFiles.read),
  );
  return texts.map(text => JSON.parse(text));
};

const EXPECTED_BACKUP = {
  schemaVersion: 1,
  scenarios: [{title: 'Border Feud'}, {title: 'Masque'}],
};

describe("the server's database emptied", () => {
  const setUpEmptiedServer = async () => {
    const context = await setUpStore(records);
    context.server.revokeSessions();
    return context;
  };

  it('writes the cache to one backup file', async () => {
    const {deviceServices, store} = await setUpEmptiedServer();

    await store.dispatch(syncRecords());
    await store.dispatch(startSession('en'));

    expect(await readBackupDocuments(deviceServices)).toMatchObject([
      EXPECTED_BACKUP,
    ]);
  });

  it('stays signed out after a restart', async () => {
    const {restartStore, store} = await setUpEmptiedServer();

    await store.dispatch(syncRecords());

    expect((await restartStore()).getState().session.status).toBe('signedOut');
  });

  it('keeps the cache for as long as no backup file can be written', async () => {
    const {deviceServices, restartStore, store} = await setUpEmptiedServer();
    deviceServices.backupFiles.write.mockRejectedValue(new Error('ENOSPC'));
    await store.dispatch(syncRecords());

    await expect(store.dispatch(startSession('en'))).rejects.toMatchObject({
      code: 'storage_full',
    });

    expect(getScenarioTitles(await restartStore())).toEqual([
      'Border Feud',
      'Masque',
    ]);
  });
});

describe('the database restored from an older backup', () => {
  const setUpRestoredServer = async () => {
    const context = await setUpStore(records);
    const {profile, token} = context.server.session;
    context.server.api.createSession(profile, token);
    context.server.addRecords({scenarios: [feud]});
    context.server.failNextRequest('GET /sync', {
      status: 410,
      code: 'cursor_expired',
    });
    return context;
  };

  it('writes the cache to a backup file', async () => {
    const {deviceServices, store} = await setUpRestoredServer();

    await store.dispatch(syncRecords());

    expect(await readBackupDocuments(deviceServices)).toMatchObject([
      EXPECTED_BACKUP,
    ]);
  });

  it("continues with the server's records", async () => {
    const {store} = await setUpRestoredServer();

    await store.dispatch(syncRecords());

    expect(getScenarioTitles(store)).toEqual(['Border Feud']);
  });

  it.each([
    ['removes the file once the server has every record', [masque], 0],
    ['keeps the file while the server lacks a record', [], 1],
  ])('%s', async (description, importedScenarios, expectedFileCount) => {
    const {deviceServices, server, store} = await setUpRestoredServer();
    await store.dispatch(syncRecords());
    const [fileName] = await deviceServices.backupFiles.list();
    server.stubRoute('POST /import', () => {
      server.addRecords({scenarios: importedScenarios});
      return {body: {skippedCount: 1}};
    });

    await store.dispatch(restoreBackupFile(fileName));

    expect(await deviceServices.backupFiles.list()).toHaveLength(
      expectedFileCount,
    );
  });

  it('keeps the cache when the backup file cannot be written', async () => {
    const {deviceServices, store} = await setUpRestoredServer();
    deviceServices.backupFiles.write.mockRejectedValue(new Error('ENOSPC'));

    await store.dispatch(syncRecords());

    expect(getScenarioTitles(store)).toEqual(['Border Feud', 'Masque']);
  });
});
