import {expect, test} from '../support/contractFixtures';
import createRecordGraph from './createRecordGraph';

test('deleting a faction unassigns its roles', async ({api}) => {
  const {factions: faction, roles: role} = await createRecordGraph(api);
  await api.put(`/roles/${role.id}`, {...role, factionId: faction.id});

  await api.delete(`/factions/${faction.id}`);

  expect(await api.get(`/roles/${role.id}`)).toMatchObject({factionId: null});
});

test('deleting a faction removes it from additionalFactionIds', async ({
  api,
}) => {
  const {factions: faction, roles: role} = await createRecordGraph(api);
  await api.put(`/roles/${role.id}`, {
    ...role,
    additionalFactionIds: [faction.id],
  });

  await api.delete(`/factions/${faction.id}`);

  expect(await api.get(`/roles/${role.id}`)).toMatchObject({
    additionalFactionIds: [],
  });
});

test('deleting a scenario deletes its dependants', async ({api}) => {
  const {scenarios: scenario} = await createRecordGraph(api);

  await api.delete(`/scenarios/${scenario.id}`);

  expect(await api.get('/export')).toMatchObject({
    scenarios: [],
    factions: [],
    roles: [],
    relationships: [],
    plots: [],
    plotParts: [],
    scheduleEntries: [],
  });
});

test('deleting an adventure deletes its links and keeps the items', async ({
  api,
}) => {
  const {adventures: adventure} = await createRecordGraph(api);

  await api.delete(`/adventures/${adventure.id}`);

  expect(await api.get('/export')).toMatchObject({
    links: [],
    libraryItems: [{title: 'Marta'}],
  });
});

test('deleting an NPC deletes its links and relationships', async ({api}) => {
  const {libraryItems: npc} = await createRecordGraph(api);

  await api.delete(`/library-items/${npc.id}`);

  expect(await api.get('/export')).toMatchObject({
    links: [],
    relationships: [],
  });
});

test('deleting a plot keeps its schedule entries', async ({api}) => {
  const {plots: plot, scheduleEntries: entry} = await createRecordGraph(api);
  await api.put(`/schedule-entries/${entry.id}`, {...entry, plotId: plot.id});

  await api.delete(`/plots/${plot.id}`);

  expect(await api.listRecords('scheduleEntries')).toMatchObject([
    {plotId: null},
  ]);
});
