import {storage} from '../../src/services/cache/deviceStorage';
import {selectRecord, selectRecordList} from '../../src/store/recordSelectors';
import {syncRecords} from '../../src/store/syncThunks';
import {buildScenario} from '../support/recordBuilders';
import setUpStore, {getScenarioTitles} from './setUpStore';

const feud = buildScenario({title: 'Border Feud'});
const masque = buildScenario({title: 'Masque'});

/** Makes the next sync return `records` as a first page that has a successor. */
const stubFirstPage = (server, records) => {
  server.addRecords(records);
  const {profile, table} = server.session;
  const body = {
    cursor: String(table.revision),
    hasNextPage: true,
    profile,
    records,
    deletedIds: {},
  };
  server.stubRoute('GET /sync', {body}, {times: 1});
};

const failNextStorageWrite = () =>
  jest
    .spyOn(storage, 'setMany')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));

afterEach(() => jest.restoreAllMocks());

describe('sync', () => {
  it('removes a record that another device deleted, also from the cache', async () => {
    const {restartStore, server, store} = await setUpStore({
      scenarios: [feud, masque],
    });
    server.deleteRecord(feud.id);

    await store.dispatch(syncRecords());

    expect(getScenarioTitles(store)).toEqual(['Masque']);
    expect(getScenarioTitles(await restartStore())).toEqual(['Masque']);
  });

  it('follows hasNextPage to the last page', async () => {
    const {server, store} = await setUpStore();
    stubFirstPage(server, {scenarios: [feud]});
    server.addRecords({scenarios: [masque]});

    await store.dispatch(syncRecords());

    expect(getScenarioTitles(store)).toEqual(['Border Feud', 'Masque']);
  });

  it('keeps the identity of an unchanged record', async () => {
    const {server, store} = await setUpStore({scenarios: [feud, masque]});
    const record = selectRecord(store.getState(), 'scenarios', feud.id);
    server.updateRecord(masque.id, {title: 'Ball'});

    await store.dispatch(syncRecords());

    expect(selectRecord(store.getState(), 'scenarios', feud.id)).toBe(record);
  });

  it('keeps the identity of an unchanged list', async () => {
    const {store} = await setUpStore({scenarios: [feud]});
    const recordList = selectRecordList(store.getState(), 'scenarios');

    await store.dispatch(syncRecords());

    expect(selectRecordList(store.getState(), 'scenarios')).toBe(recordList);
  });

  it.each([
    ['no response', null],
    ['a 502 from a proxy', {status: 502, body: '<html>Bad Gateway</html>'}],
    [
      'the page of a captive portal',
      {status: 200, body: '<html>Log in</html>'},
    ],
  ])('goes offline after %s', async (description, response) => {
    const {server, store} = await setUpStore();
    server.stubRoute('GET /sync', response);

    await store.dispatch(syncRecords());

    expect(store.getState().sync.isOffline).toBe(true);
  });

  it('reports a rate limit as a sync error, not as offline', async () => {
    const {server, store} = await setUpStore();
    server.failNextRequest('GET /sync', {status: 429, code: 'throttled'});

    await store.dispatch(syncRecords());

    expect(store.getState().sync).toMatchObject({
      hasSyncError: true,
      isOffline: false,
    });
  });
});

describe('the app killed mid-sync', () => {
  it('receives the records that were not stored yet after a restart', async () => {
    const {restartStore, server, store} = await setUpStore({scenarios: [feud]});
    server.addRecords({scenarios: [masque]});
    await new Promise(onWriteStarted => {
      jest
        .spyOn(storage, 'setMany')
        .mockImplementationOnce(() => new Promise(() => onWriteStarted()));
      store.dispatch(syncRecords());
    });

    const restartedStore = await restartStore();
    await restartedStore.dispatch(syncRecords());

    expect(getScenarioTitles(restartedStore)).toEqual([
      'Border Feud',
      'Masque',
    ]);
  });
});

describe.each([
  ['a corrupt cache entry', '{"formatVersion":1,"payl'],
  [
    'a cache entry of another format version',
    JSON.stringify({formatVersion: 2, payload: feud}),
  ],
])('%s', (description, entryText) => {
  const restartWithEntry = async () => {
    const {restartStore} = await setUpStore({scenarios: [feud, masque]});
    await storage.setItem(`record:scenarios:${feud.id}`, entryText);
    return restartStore();
  };

  it('leaves the other records readable', async () => {
    expect(getScenarioTitles(await restartWithEntry())).toEqual(['Masque']);
  });

  it('is downloaded again by the next sync', async () => {
    const store = await restartWithEntry();

    await store.dispatch(syncRecords());

    expect(getScenarioTitles(store)).toEqual(['Border Feud', 'Masque']);
  });
});

describe('device storage full', () => {
  const syncWithFailedFirstPage = async () => {
    const context = await setUpStore();
    stubFirstPage(context.server, {scenarios: [feud]});
    context.server.addRecords({scenarios: [masque]});
    failNextStorageWrite();
    await context.store.dispatch(syncRecords());
    return context;
  };

  it('still shows every record', async () => {
    const {store} = await syncWithFailedFirstPage();

    expect(getScenarioTitles(store)).toEqual(['Border Feud', 'Masque']);
  });

  it('sets isStorageFull', async () => {
    const {store} = await syncWithFailedFirstPage();

    expect(store.getState().sync.isStorageFull).toBe(true);
  });

  it('caches the missing page once there is space', async () => {
    const {restartStore, store} = await syncWithFailedFirstPage();

    await store.dispatch(syncRecords());

    expect(getScenarioTitles(await restartStore())).toEqual([
      'Border Feud',
      'Masque',
    ]);
  });
});
