import {chooseJsonFile} from '../support/fileActions';
import {pressButton, pressRow} from '../support/pageActions';
import {failRequests, stallRequests} from '../support/requestFaults';
import {test} from '../support/screenshotFixtures';
import {API_URL} from '../support/servers';

test('settings', async ({app, capture, page, t}) => {
  await app.open();
  await capture('settings-home-card');
  await pressButton(page, t('home.settings'));
  await capture('settings');
  await pressRow(page, t('settings.language'));
  await capture('settings-language');
  await pressButton(page, t('common.closeSheet'));

  await pressButton(page, t('settings.recovery.title'));
  await capture('settings-recovery-code-hidden');
  await pressButton(page, t('settings.recovery.reveal'));
  await capture('settings-recovery-code');
  await pressButton(page, t('common.back'));

  await pressButton(page, t('settings.feedback.title'));
  await capture('settings-feedback');
  await pressButton(page, t('common.close'));

  await pressButton(page, t('settings.deleteAll.title'));
  await capture('settings-delete-all');
  await page.getByRole('textbox').fill('DELETE');
  await failRequests(page, '/me');
  await pressButton(page, t('settings.deleteAll.confirm'));
  await page.getByText(t('settings.deleteAll.failed')).waitFor();
  await capture('settings-delete-all-error');
  await pressButton(page, t('common.close'));

  await app.goOffline();
  await capture('settings-offline');
});

test('import of an export', async ({app, capture, example, page, t}) => {
  const exportText = JSON.stringify(example);
  await app.open({libraryItems: example.libraryItems});
  await pressButton(page, t('home.settings'));
  await pressButton(page, t('settings.import.title'));
  await capture('settings-import-menu');
  await pressRow(page, t('settings.import.json'));
  await capture('settings-import-start');
  await chooseJsonFile(
    page,
    t('imports.spreadsheet.chooseFile'),
    exportText.slice(0, 500),
  );
  await capture('settings-import-error');
  await chooseJsonFile(page, t('imports.spreadsheet.chooseFile'), exportText);
  await capture('settings-import-contents');

  await page.route(`${API_URL}/import`, async route => {
    await capture('settings-import-progress');
    await route.continue();
  });
  await pressButton(page, /\d+/);
  await page.getByText(t('imports.result.title')).waitFor();
  await capture('settings-import-result');
});

test('recently deleted', async ({api, app, capture, page, t}) => {
  const reopenTrash = async () => {
    await pressButton(page, t('common.back'));
    await pressRow(page, t('trash.title'));
  };
  await app.open();
  await pressButton(page, t('home.settings'));
  await pressRow(page, t('trash.title'));
  await capture('trash-empty');

  for (const entityType of ['roles', 'factions', 'plots', 'adventures']) {
    const [record] = await api.listRecords(entityType);
    await api.delete(`/${entityType}/${record.id}`);
  }
  await reopenTrash();
  await capture('trash');
  await pressButton(page, t('trash.emptyNow'));
  await capture('trash-confirmation');
  await pressButton(page, t('common.cancel'));

  await stallRequests(page, '/trash');
  await reopenTrash();
  await capture('trash-loading');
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

  await pressButton(page, t('session.haveRecoveryCode'));
  await capture('recovery-code-entry');
  await page.getByRole('textbox').fill(api.token);
  await pressButton(page, t('settings.recovery.connect'));
  await capture('recovery-code-entry-error');
  await pressButton(page, t('common.back'));

  await pressButton(page, t('session.start'));
  await pressButton(page, t('home.settings'));
  await capture('backup-settings');
});
