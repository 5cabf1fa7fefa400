import {buildAdventure} from '../__tests__/support/recordBuilders';
import holdAndDrag from './support/holdAndDrag';
import {expect, test} from './support/fixtures';

test('acceptance check 4: a dragged order of linked adventures survives reopening', async ({
  page,
  app,
  api,
}) => {
  await app.open({
    adventures: [
      buildAdventure({title: 'Low Water'}),
      buildAdventure({title: 'The Salt Road'}),
    ],
  });
  await page.getByRole('tab', {name: 'Campaigns'}).click();
  await page.getByRole('button', {name: 'New campaign'}).click();
  await page.getByLabel('Title').fill('The Drowned Crown');
  await page.getByRole('button', {name: 'Save'}).click();
  await page.getByRole('button', {name: 'Add existing'}).click();
  await page.getByRole('checkbox', {name: 'Low Water'}).click();
  await page.getByRole('checkbox', {name: 'The Salt Road'}).click();
  await page.getByRole('button', {name: 'Add 2'}).click();
  const rows = page.getByRole('button', {name: /Part \d/});

  await holdAndDrag(page, rows.first(), 100);
  await page.mouse.up();
  await expect
    .poll(async () => {
      const [{adventureOrder}] = await api.listRecords('campaigns');
      return Promise.all(
        adventureOrder.map(id => api.get(`/adventures/${id}`)),
      );
    })
    .toMatchObject([
      {title: 'The Salt Road', kind: 'campaignPart'},
      {title: 'Low Water', kind: 'campaignPart'},
    ]);
  await app.restart();
  await page.getByRole('button', {name: 'The Drowned Crown'}).click();

  await expect(rows).toContainText(['The Salt Road', 'Low Water']);
});

for (const [locale, campaignTitle] of [
  ['en-US', 'The Drowned Crown'],
  ['de-DE', 'Die versunkene Krone'],
  ['es-ES', 'La corona sumergida'],
]) {
  test.describe(`in ${locale}`, () => {
    test.use({locale});

    test('"Try an example" imports the campaign and the scenario', async ({
      page,
      app,
      api,
      t,
    }) => {
      await app.open();

      await page.getByRole('button', {name: t('home.tryExample')}).click();

      await expect(
        page.getByRole('button', {name: campaignTitle}),
      ).toBeVisible();
      expect(await api.listRecords('relationships')).toHaveLength(31);
    });
  });
}
