import exhaustDraftQuota from './support/exhaustDraftQuota';
import {expect, test} from './support/fixtures';

const requestNpcDraft = async ({page, t}, prompt) => {
  await page.getByRole('button', {name: t('home.create'), exact: true}).click();
  await page
    .getByRole('button', {name: t('common.aiDraft'), exact: true})
    .click();
  await page.getByRole('tab', {name: t('drafts.kinds.npc')}).click();
  await page.getByLabel(t('drafts.prompt')).fill(prompt);
  await page.getByRole('button', {name: t('drafts.generate')}).click();
};

test.describe('in German', () => {
  test.use({locale: 'de-DE'});

  test('acceptance check 5: an NPC draft is German and is saved only on request', async ({
    page,
    app,
    api,
    t,
  }) => {
    await app.open();

    await requestNpcDraft({page, t}, 'Ein nervöser Handwerker');

    await expect(page.getByLabel('Beschreibung')).toHaveValue(/Geheimnis/);
    expect(await api.listRecords('libraryItems')).toEqual([]);

    await page.getByRole('button', {name: 'Als neu speichern'}).click();

    await expect(
      page.getByRole('heading', {name: 'Osric Tamm, Glockengießer'}),
    ).toBeVisible();
    expect(await api.listRecords('libraryItems')).toMatchObject([
      {type: 'npc', aiGenerated: true},
    ]);
  });
});

test('acceptance check 6: a generator delay of 70 s fails without using a draft', async ({
  page,
  app,
  api,
  t,
}) => {
  test.slow();
  await app.open();

  await requestNpcDraft({page, t}, 'A slow bell-founder [delay:70]');

  await expect(page.getByText('Draft failed, try again')).toBeVisible({
    timeout: 70_000,
  });
  expect(await api.get('/me')).toMatchObject({aiUsesToday: 0});
});

test('acceptance check 7: at 30 uses, Generate sends no request', async ({
  page,
  app,
  api,
  t,
}) => {
  await exhaustDraftQuota(api);
  await app.open();
  const requestedUrls = [];
  page.on('request', request => requestedUrls.push(request.url()));

  await requestNpcDraft({page, t}, 'A nervous bell-founder');

  await expect(page.getByText('Daily AI limit reached')).toBeVisible();
  expect(requestedUrls.filter(url => url.endsWith('/ai/draft'))).toEqual([]);
});
