import {CAST_PATH, VAULT_PATH, chooseFile} from '../support/fileActions';
import {pressButton, pressRow, selectTab} from '../support/pageActions';
import {expect, test} from '../support/screenshotFixtures';
import {API_URL} from '../support/servers';

const openRoleImport = async ({page, app, t, example}) => {
  await app.open();
  await selectTab(page, t('home.tabs.scenarios'));
  await pressRow(page, example.scenarios[0].title);
  await pressButton(page, t('roles.addToCast'));
  await pressButton(page, t('roles.import'));
  await expect(
    page.getByText(t('imports.spreadsheet.sourceTitle')),
  ).toBeVisible();
};

const waitForPreview = (page, t) =>
  expect(page.getByText(t('imports.outcome.title'))).toBeVisible();

const importRecords = async (page, t, records) => {
  await pressButton(page, t('imports.importRecords', {records}));
  await expect(page.getByText(t('imports.result.title'))).toBeVisible();
};

test('spreadsheet import', async ({page, app, t, example, capture}) => {
  await openRoleImport({page, app, t, example});
  await capture('import-source');
  await pressRow(page, t('imports.importAs'));
  await capture('import-types');
  await pressButton(page, t('common.closeSheet'));

  await chooseFile(page, t('imports.spreadsheet.chooseFile'), CAST_PATH);
  await waitForPreview(page, t);
  await capture('import-preview');
  await page
    .getByText(t('imports.skipReasons.missing_name'))
    .scrollIntoViewIfNeeded();
  await capture('import-preview-changes');

  await pressRow(page, 'Costume');
  await capture('import-mapping');
  await pressButton(page, t('common.closeSheet'));

  await pressButton(page, t('imports.filter.allRows'));
  await capture('import-filter-column');
  await page.getByRole('radio', {name: 'Faction'}).click();
  await page.getByRole('checkbox', {name: 'Ferrymen'}).click();
  await capture('import-filter-values');
  await pressButton(page, t('imports.filter.apply', {count: 3}));
  await pressButton(page, t('imports.ignoreUnknown'));
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await app.goOffline();
  await capture('import-filtered-offline');
  await app.goOnline();

  await importRecords(page, t, t('imports.counts.role', {count: 2}));
  await capture('import-result');
});

test('spreadsheet problems', async ({page, app, t, example, capture}) => {
  await openRoleImport({page, app, t, example});
  await pressButton(page, t('imports.paste.title'));
  await page
    .getByRole('textbox')
    .fill('Who\tWish\nKestrel Vane\tRaise the toll');
  await capture('import-paste');
  await pressButton(page, t('imports.paste.submit'));
  await waitForPreview(page, t);
  await capture('import-missing-column');

  await pressButton(page, t('imports.replaceFile'));
  await page.route(`${API_URL}/imports/spreadsheet`, async route => {
    await capture('import-loading');
    await route.continue();
  });
  await chooseFile(page, t('imports.spreadsheet.chooseFile'), {
    name: 'census.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(`Name\n${'Villager\n'.repeat(5001)}`),
  });
  await expect(page.getByText(t('imports.chooseAnotherFile'))).toBeVisible();
  await capture('import-too-many-rows');
});

test('Markdown import', async ({page, api, app, t, capture}) => {
  await api.post('/adventures', {
    title: 'The Lost Bell',
    summary: 'Written in the app',
  });
  await app.open(null);
  await selectTab(page, t('home.tabs.libraryItems'));
  await pressButton(page, t('library.importNotes'));
  await capture('import-notes-source');

  await chooseFile(page, t('imports.markdown.chooseFiles'), VAULT_PATH);
  await waitForPreview(page, t);
  await capture('import-notes-preview');
  await page
    .getByText(t('imports.skipReasons.edited_in_app'))
    .scrollIntoViewIfNeeded();
  await capture('import-notes-edited');

  await importRecords(page, t, t('imports.counts.note', {count: 2}));
  await capture('import-notes-result');
});
