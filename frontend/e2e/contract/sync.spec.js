import {expect, test} from '../support/contractFixtures';

const syncFrom = (api, cursor) =>
  api.get(`/sync?${new URLSearchParams({cursor})}`);

test("a sync without a cursor returns only the caller's profile and records", async ({
  api,
  otherApi,
}) => {
  const scenario = await api.post('/scenarios', {title: 'Border Feud'});
  await otherApi.post('/scenarios', {title: 'Private'});

  expect(await api.get('/sync')).toMatchObject({
    hasNextPage: false,
    profile: {id: api.profileId},
    records: {scenarios: [scenario]},
  });
});

test('a sync without a cursor lists deleted ids', async ({api}) => {
  const {id} = await api.post('/scenarios', {title: 'Border Feud'});
  await api.delete(`/scenarios/${id}`);

  expect(await api.get('/sync')).toMatchObject({deletedIds: {scenarios: [id]}});
});

test('a sync returns only the records that changed after its cursor', async ({
  api,
}) => {
  await api.post('/scenarios', {title: 'Earlier'});
  const {cursor} = await api.get('/sync');
  await api.post('/scenarios', {title: 'Later'});

  expect(await syncFrom(api, cursor)).toMatchObject({
    records: {scenarios: [{title: 'Later'}]},
  });
});

test('a sync lists the ids that a cascade deleted', async ({api}) => {
  const scenario = await api.post('/scenarios', {title: 'Border Feud'});
  const role = await api.post('/roles', {
    scenarioId: scenario.id,
    name: 'Edda',
  });
  const {cursor} = await api.get('/sync');
  await api.delete(`/scenarios/${scenario.id}`);

  expect(await syncFrom(api, cursor)).toMatchObject({
    deletedIds: {scenarios: [scenario.id], roles: [role.id]},
  });
});

test('a cursor that is ahead of the profile returns 410', async ({
  api,
  otherApi,
}) => {
  await otherApi.post('/scenarios', {title: 'Border Feud'});
  const {cursor} = await otherApi.get('/sync');

  await expect(syncFrom(api, cursor)).rejects.toThrow(/410.*cursor_expired/);
});
