import {expect, test} from '../support/contractFixtures';

const NPC_REQUEST = {
  kind: 'npc',
  prompt: 'A ferrywoman with a secret',
  tone: 'neutral',
  language: 'en',
};

test('an NPC draft has a title, a body and tags', async ({api}) => {
  expect(await api.post('/ai/draft', NPC_REQUEST)).toEqual({
    status: 'done',
    draft: {
      title: expect.any(String),
      body: expect.any(String),
      tags: expect.any(Array),
    },
  });
});

test('an adventure draft has a title, a summary and scenes', async ({api}) => {
  expect(
    await api.post('/ai/draft', {...NPC_REQUEST, kind: 'adventure'}),
  ).toEqual({
    status: 'done',
    draft: {
      title: expect.any(String),
      summary: expect.any(String),
      scenes: expect.arrayContaining([
        {title: expect.any(String), body: expect.any(String)},
      ]),
    },
  });
});

test('a draft increments aiUsesToday', async ({api}) => {
  await api.post('/ai/draft', NPC_REQUEST);

  expect(await api.get('/me')).toMatchObject({aiUsesToday: 1});
});

test('a prompt of 9 characters returns 400', async ({api}) => {
  const {status} = await api.sendRequest('POST', '/ai/draft', {
    ...NPC_REQUEST,
    prompt: 'a'.repeat(9),
  });

  expect(status).toBe(400);
});

test('the 31st draft of a day returns 429', async ({api}) => {
  for (let draftCount = 0; draftCount < 30; draftCount += 1) {
    await api.post('/ai/draft', NPC_REQUEST);
  }

  expect(await api.sendRequest('POST', '/ai/draft', NPC_REQUEST)).toMatchObject(
    {
      status: 429,
      body: {code: 'ai_limit_reached'},
    },
  );
});
