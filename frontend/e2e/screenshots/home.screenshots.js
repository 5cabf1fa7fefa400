import {pressButton, pressRow, selectTab} from '../support/pageActions';
import {expect, test} from '../support/screenshotFixtures';

test('First launch', async ({page, app, t, capture}) => {
  await app.openSignedOut();
  await capture('first-launch');

  await app.goOffline();
  await pressButton(page, t('session.start'));
  await expect(page.getByText(t('session.connectOnce'))).toBeVisible();
  await capture('first-launch-offline');
});

test('Home with records', async ({page, app, t, capture}) => {
  await app.open();
  await capture('home-campaigns');

  for (const entityType of ['adventures', 'scenarios']) {
    await selectTab(page, t(`home.tabs.${entityType}`));
    await capture(`home-${entityType}`);
  }

  await pressRow(page, t('common.sortOrder.label'));
  await capture('home-sort-order');
  await page.getByRole('radio', {name: t('common.sortOrder.title')}).click();

  await pressButton(page, t('home.create'));
  await capture('home-create-menu');
  await pressButton(page, t('common.closeSheet'));

  await app.goOffline();
  await capture('home-offline');
});

test('Home without records', async ({page, app, t, capture}) => {
  await app.open(null);
  await capture('home-empty-campaigns');

  await selectTab(page, t('home.tabs.adventures'));
  await capture('home-empty-adventures');
});

test('Home with an empty tab', async ({page, app, t, example, capture}) => {
  await app.open({scenarios: example.scenarios});
  await selectTab(page, t('home.tabs.campaigns'));
  await capture('home-empty-tab');
});

test('Home during the first sync', async ({page, app, t, capture}) => {
  const syncRoute = new Promise(resolve => page.route('**/sync*', resolve));
  await app.openSignedOut();
  await pressButton(page, t('session.start'));
  await expect(page.getByText(t('home.loading', {count: 0}))).toBeVisible();
  await capture('home-first-sync');

  await (await syncRoute).abort();
  await expect(page.getByText(t('home.firstSyncFailed'))).toBeVisible();
  await capture('home-first-sync-failed');
});

test('the crash screen', async ({page, app, t, capture}) => {
  await page.addInitScript(() => {
    indexedDB.open = () => {
      throw new Error('The device storage is unreadable');
    };
    // React logs the error that the boundary catches.
    console.error = () => {};
  });
  await app.openSignedOut();
  await expect(page.getByText(t('common.crash.title'))).toBeVisible();
  await capture('crash');
});
