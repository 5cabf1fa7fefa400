import mapValues from 'lodash/mapValues';
import * as builders from '../../__tests__/support/recordBuilders';
import {expect, test} from '../support/contractFixtures';
import createRecordGraph from './createRecordGraph';

const getFieldNames = recordsByType =>
  mapValues(recordsByType, record => Object.keys(record).sort());

test('each record type has the fields of its test builder', async ({api}) => {
  expect(getFieldNames(await createRecordGraph(api))).toEqual(
    getFieldNames({
      adventures: builders.buildAdventure(),
      campaigns: builders.buildCampaign(),
      factions: builders.buildFaction({scenarioId: ''}),
      libraryItems: builders.buildLibraryItem(),
      links: builders.buildLink({itemId: '', targetId: ''}),
      plotParts: builders.buildPlotPart({plotId: '', roleId: ''}),
      plots: builders.buildPlot({scenarioId: ''}),
      relationships: builders.buildRelationship({
        scenarioId: '',
        sourceRoleId: '',
      }),
      roles: builders.buildRole({scenarioId: ''}),
      scenarios: builders.buildScenario(),
      scheduleEntries: builders.buildScheduleEntry({scenarioId: ''}),
    }),
  );
});

test('POST keeps the given id, trims the title and fills in defaults', async ({
  api,
}) => {
  const {id} = builders.buildScenario();

  expect(
    await api.sendRequest('POST', '/scenarios', {id, title: ' Border Feud '}),
  ).toEqual({
    status: 201,
    body: {
      id,
      title: 'Border Feud',
      premise: '',
      playerCount: 0,
      createdAt: expect.any(String),
      updatedAt: expect.any(String),
    },
  });
});

test('POST ignores an unknown key', async ({api}) => {
  const scenario = await api.post('/scenarios', {
    title: 'Border Feud',
    unknownKey: 1,
  });

  expect(scenario).not.toHaveProperty('unknownKey');
});

test('a repeated POST returns 409 with the stored record', async ({api}) => {
  const scenario = await api.post('/scenarios', {title: 'Border Feud'});

  expect(await api.sendRequest('POST', '/scenarios', scenario)).toMatchObject({
    status: 409,
    body: {code: 'conflict', currentRecord: scenario},
  });
});

test('a title of 121 characters returns a field error', async ({api}) => {
  expect(
    await api.sendRequest('POST', '/scenarios', {title: 'a'.repeat(121)}),
  ).toMatchObject({
    status: 400,
    body: {
      code: 'validation_error',
      fieldErrors: {title: [expect.any(String)]},
    },
  });
});

test('the title limit counts code points', async ({api}) => {
  const {status} = await api.sendRequest('POST', '/scenarios', {
    title: '🏮'.repeat(120),
  });

  expect(status).toBe(201);
});

test('PUT with a stale updatedAt returns 409 with the stored record', async ({
  api,
}) => {
  const scenario = await api.post('/scenarios', {title: 'Border Feud'});
  const path = `/scenarios/${scenario.id}`;
  await api.put(path, {...scenario, title: 'First edit'});

  expect(
    await api.sendRequest('PUT', path, {...scenario, title: 'Second edit'}),
  ).toMatchObject({
    status: 409,
    body: {code: 'conflict', currentRecord: {title: 'First edit'}},
  });
});

test('PUT keeps the stored value of an omitted field', async ({api}) => {
  const {id, updatedAt} = await api.post('/scenarios', {
    title: 'Border Feud',
    playerCount: 12,
  });

  expect(
    await api.put(`/scenarios/${id}`, {title: 'Truce', updatedAt}),
  ).toMatchObject({title: 'Truce', playerCount: 12});
});

test('a list is filtered by a query parameter', async ({api}) => {
  const npc = await api.post('/library-items', {type: 'npc', title: 'Marta'});
  await api.post('/library-items', {type: 'location', title: 'The Mill'});

  expect(await api.get('/library-items?type=npc')).toEqual({
    results: [npc],
    next: null,
  });
});

for (const method of ['GET', 'PUT', 'DELETE']) {
  test(`${method} on another profile's record returns 404`, async ({
    api,
    otherApi,
  }) => {
    const scenario = await otherApi.post('/scenarios', {title: 'Border Feud'});
    const body = method === 'PUT' ? scenario : undefined;

    expect(
      await api.sendRequest(method, `/scenarios/${scenario.id}`, body),
    ).toMatchObject({
      status: 404,
      body: {code: 'not_found'},
    });
  });
}

test("a reference to another profile's record returns a field error", async ({
  api,
  otherApi,
}) => {
  const scenario = await otherApi.post('/scenarios', {title: 'Border Feud'});

  expect(
    await api.sendRequest('POST', '/roles', {
      scenarioId: scenario.id,
      name: 'Edda',
    }),
  ).toMatchObject({
    status: 400,
    body: {fieldErrors: {scenarioId: [expect.any(String)]}},
  });
});
