import {test} from '../support/screenshotFixtures';
import {API_URL} from '../support/servers';
import {chooseJsonFile, clickButton} from '../support/settingsActions';

const clickRow = (page, title) =>
  page.getByRole('button', {name: title}).click();

const failRequests = (page, path) =>
  page.route(API_URL + path, route => route.abort());

test('settings', async ({app, capture, page, t}) => {
  await app.open();
  await capture('settings-home-card');
  await clickButton(page, t('home.settings'));
  await capture('settings');
  await clickRow(page, t('settings.language'));
  await capture('settings-language');
  await clickButton(page, t('common.closeSheet'));

  await clickButton(page, t('settings.recovery.title'));
  await capture('settings-recovery-code-hidden');
  await clickButton(page, t('settings.recovery.reveal'));
  await capture('settings-recovery-code');
  await clickButton(page, t('common.back'));

  await clickButton(page, t('settings.feedback.title'));
  await capture('settings-feedback');
  await clickButton(page, t('common.close'));

  await clickButton(page, t('settings.deleteAll.title'));
  await capture('settings-delete-all');
  await page.getByRole('textbox').fill('DELETE');
  await failRequests(page, '/me');
  await clickButton(page, t('settings.deleteAll.confirm'));
  await page.getByText(t('settings.deleteAll.failed')).waitFor();
  await capture('settings-delete-all-error');
  await clickButton(page, t('common.close'));

  await app.goOffline();
  await capture('settings-offline');
});

test('import of an export', async ({app, capture, example, page, t}) => {
  const exportText = JSON.stringify(example);
  await app.open({libraryItems: example.libraryItems});
  await clickButton(page, t('home.settings'));
  await clickButton(page, t('settings.import.title'));
  await capture('settings-import-menu');
  await clickRow(page, t('settings.import.json'));
  await capture('settings-import-start');
  await chooseJsonFile(
    page,
    t('settings.import.choose'),
    exportText.slice(0, 500),
  );
  await capture('settings-import-error');
  await chooseJsonFile(page, t('settings.import.choose'), exportText);
  await capture('settings-import-contents');

  await page.route(`${API_URL}/import`, async route => {
    await capture('settings-import-progress');
    await route.continue();
  });
  await clickButton(page, /\d+/);
  await page.getByText(t('settings.import.finished')).waitFor();
  await capture('settings-import-result');
});

test('recently deleted', async ({api, app, capture, page, t}) => {
  const reopenTrash = async () => {
    await clickButton(page, t('common.back'));
    await clickRow(page, t('trash.title'));
  };
  await app.open();
  await clickButton(page, t('home.settings'));
  await clickRow(page, t('trash.title'));
  await capture('trash-empty');

  for (const entityType of ['roles', 'factions', 'plots', 'adventures']) {
    const [record] = await api.listRecords(entityType);
    await api.delete(`/${entityType}/${record.id}`);
  }
  await reopenTrash();
  await capture('trash');
  await clickButton(page, t('trash.emptyNow'));
  await capture('trash-confirmation');
  await clickButton(page, t('common.cancel'));

  await failRequests(page, '/trash');
  await reopenTrash();
  await capture('trash-error');
  await app.goOffline();
  await reopenTrash();
  await capture('trash-offline');
});

test('after the server lost the profile', async ({
  api,
  app,
  capture,
  example,
  page,
  t,
}) => {
  await app.open();
  await page.getByText(example.campaigns[0].title).waitFor();
  await api.delete('/me');
  await app.goOffline();
  await app.goOnline();
  await page.getByText(t('backup.message')).scrollIntoViewIfNeeded();
  await capture('backup-first-launch');

  await clickButton(page, t('session.haveRecoveryCode'));
  await capture('recovery-code-entry');
  await page.getByRole('textbox').fill(api.token);
  await clickButton(page, t('settings.recovery.connect'));
  await capture('recovery-code-entry-error');
  await clickButton(page, t('common.back'));

  await clickButton(page, t('session.start'));
  await clickButton(page, t('home.settings'));
  await capture('backup-settings');
});
