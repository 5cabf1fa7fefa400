import ApiClient from '../support/ApiClient';
import {expect, test} from '../support/contractFixtures';

test('an anonymous session has a profile in the requested language', async ({
  baseURL,
}) => {
  const api = await ApiClient.createProfile(baseURL, 'de');

  expect(await api.get('/me')).toMatchObject({
    id: api.profileId,
    language: 'de',
    aiUsesToday: 0,
  });
});

test('a token is 40 lowercase hexadecimal digits', ({api}) => {
  expect(api.token).toMatch(/^[0-9a-f]{40}$/);
});

test('PUT /me changes the language', async ({api}) => {
  await api.put('/me', {language: 'es'});

  expect(await api.get('/me')).toMatchObject({language: 'es'});
});

test('the token of a deleted profile returns 401', async ({api}) => {
  await api.delete('/me');

  expect(await api.sendRequest('GET', '/sync')).toMatchObject({
    status: 401,
    body: {code: 'not_authenticated'},
  });
});

test('a repeated DELETE /me returns 200', async ({api}) => {
  await api.delete('/me');

  expect(await api.sendRequest('DELETE', '/me')).toMatchObject({status: 200});
});

test('the export of an empty profile has every collection', async ({api}) => {
  expect(await api.get('/export')).toEqual({
    schemaVersion: 1,
    exportedAt: expect.any(String),
    campaigns: [],
    adventures: [],
    scenarios: [],
    factions: [],
    roles: [],
    libraryItems: [],
    links: [],
    relationships: [],
    plots: [],
    plotParts: [],
    scheduleEntries: [],
  });
});

test('feedback returns 201', async ({api}) => {
  const {status} = await api.sendRequest('POST', '/feedback', {
    text: 'Maps!',
    appVersion: '1.0.0',
  });

  expect(status).toBe(201);
});

test('empty feedback returns 400', async ({api}) => {
  const {status} = await api.sendRequest('POST', '/feedback', {
    text: '',
    appVersion: '1.0.0',
  });

  expect(status).toBe(400);
});
