import {expect, test} from '../support/screenshotFixtures';

test('First launch', async ({page, app, t, capture}) => {
  await app.openSignedOut();
  await capture('first-launch');

  await app.goOffline();
  await page.getByRole('button', {name: t('session.start')}).click();
  await expect(page.getByText(t('session.connectOnce'))).toBeVisible();
  await capture('first-launch-offline');
});

test('Home with records', async ({page, app, t, capture}) => {
  await app.open();
  await capture('home-campaigns');

  for (const entityType of ['adventures', 'scenarios']) {
    await page.getByRole('tab', {name: t(`home.tabs.${entityType}`)}).click();
    await capture(`home-${entityType}`);
  }

  await page.getByRole('button', {name: t('common.sortOrder.label')}).click();
  await capture('home-sort-order');
  await page.getByRole('radio', {name: t('common.sortOrder.title')}).click();

  await page.getByRole('button', {name: t('home.create')}).click();
  await capture('home-create-menu');
  await page
    .getByRole('button', {name: t('common.closeSheet')})
    .last()
    .click();

  await app.goOffline();
  await capture('home-offline');
});

test('Home without records', async ({page, app, t, capture}) => {
  await app.open(null);
  await capture('home-empty-campaigns');

  await page.getByRole('tab', {name: t('home.tabs.adventures')}).click();
  await capture('home-empty-adventures');
});

test('Home during the first sync', async ({page, app, t, capture}) => {
  const syncRoute = new Promise(resolve => page.route('**/sync*', resolve));
  await app.openSignedOut();
  await page.getByRole('button', {name: t('session.start')}).click();
  await expect(page.getByText(t('home.loading', {count: 0}))).toBeVisible();
  await capture('home-first-sync');

  await (await syncRoute).abort();
  await expect(page.getByText(t('home.firstSyncFailed'))).toBeVisible();
  await capture('home-first-sync-failed');
});
