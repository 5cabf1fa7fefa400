import {
  createRecord,
  deleteRecord,
  runWrite,
  updateRecord,
} from '../../src/store/recordThunks';
import {syncRecords} from '../../src/store/syncThunks';
import {postImport} from '../../src/services/exportService';
import {
  buildFaction,
  buildRole,
  buildScenario,
} from '../support/recordBuilders';
import setUpStore, {getScenarioTitles} from './setUpStore';

const scenario = buildScenario({title: 'Border Feud'});
const riverClan = buildFaction({scenarioId: scenario.id});
const hillClan = buildFaction({
  scenarioId: scenario.id,
  name: 'Hill Clan',
  sortIndex: 1,
});
const role = buildRole({scenarioId: scenario.id, factionId: riverClan.id});
const records = {
  scenarios: [scenario],
  factions: [riverClan, hillClan],
  roles: [role],
};

describe('a lost response', () => {
  it('to POST creates the record once', async () => {
    const {server, store} = await setUpStore();
    server.dropNextResponse('POST /scenarios');

    await store.dispatch(createRecord('scenarios', {title: ' Masque '}));

    expect(getScenarioTitles(store)).toEqual(['Masque']);
  });

  it('to PUT is not a conflict', async () => {
    const {server, store} = await setUpStore(records);
    server.dropNextResponse('PUT /roles/:id');

    const savedRole = await store.dispatch(
      updateRecord('roles', role.id, {goals: 'Win'}),
    );

    expect(savedRole.goals).toBe('Win');
  });

  it('to DELETE is not an error', async () => {
    const {server, store} = await setUpStore(records);
    server.dropNextResponse('DELETE /roles/:id');

    await store.dispatch(deleteRecord('roles', role.id));

    expect(store.getState().records.roles).toEqual({});
  });
});

describe('updateRecord', () => {
  it('applies simultaneous updates one after the other', async () => {
    const {server, store} = await setUpStore(records);

    await Promise.all([
      store.dispatch(updateRecord('roles', role.id, {goals: 'Win'})),
      store.dispatch(updateRecord('roles', role.id, {brief: 'Chief'})),
    ]);

    expect(server.getRecords('roles')).toMatchObject([
      {goals: 'Win', brief: 'Chief'},
    ]);
  });

  it('keeps a cascade on a field that it does not change', async () => {
    const {server, store} = await setUpStore(records);
    server.deleteRecord(riverClan.id);

    await store.dispatch(updateRecord('roles', role.id, {goals: 'Win'}));

    expect(server.getRecords('roles')).toMatchObject([
      {goals: 'Win', factionId: null},
    ]);
  });

  it('rejects a move of a role that was moved elsewhere', async () => {
    const {server, store} = await setUpStore(records);
    server.updateRecord(role.id, {factionId: hillClan.id});

    const update = store.dispatch(
      updateRecord('roles', role.id, {factionId: null}),
    );

    await expect(update).rejects.toMatchObject({code: 'conflict'});
  });

  it('rejects when a sync has brought an edit that is newer than baseRecord', async () => {
    const {server, store} = await setUpStore(records);
    server.updateRecord(role.id, {goals: 'Theirs'});
    await store.dispatch(syncRecords());

    const update = store.dispatch(
      updateRecord('roles', role.id, {goals: 'Mine'}, role),
    );

    await expect(update).rejects.toMatchObject({code: 'conflict'});
  });

  it('caches the saved record when the following sync fails', async () => {
    const {restartStore, server, store} = await setUpStore(records);
    server.failNextRequest('GET /sync');

    await store.dispatch(
      updateRecord('scenarios', scenario.id, {title: 'Masque'}),
    );

    expect(getScenarioTitles(await restartStore())).toEqual(['Masque']);
  });
});

describe('deleteRecord', () => {
  it('resolves after the cascade has reached the store', async () => {
    const {store} = await setUpStore(records);

    await store.dispatch(deleteRecord('factions', riverClan.id));

    expect(store.getState().records.roles[role.id].factionId).toBeNull();
  });
});

describe('runWrite', () => {
  it('stays online after a 5xx of its own request', async () => {
    const {server, store} = await setUpStore();
    server.failNextRequest('POST /import');

    const write = store.dispatch(runWrite(() => postImport({})));

    await expect(write).rejects.toMatchObject({status: 500});
    expect(store.getState().sync.isOffline).toBe(false);
  });
});
