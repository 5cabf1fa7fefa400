import createEveryRecordType from '../__tests__/settings/createEveryRecordType';
import getExportSchemaErrors from '../__tests__/settings/getExportSchemaErrors';
import {chooseJsonFile, downloadExport} from './support/fileActions';
import {expect, test} from './support/fixtures';
import {pressButton} from './support/pageActions';
import runDjangoShell from './support/runDjangoShell';

const countOwnedRows = profileId =>
  runDjangoShell(`
row_count = Profile.objects.filter(id="${profileId}").count()
for relation in Profile._meta.get_fields(include_hidden=True):
    if relation.auto_created and relation.is_relation:
        rows = relation.related_model._base_manager.filter(**{relation.field.attname: "${profileId}"})
        row_count += rows.count()
print(row_count)`);

const deleteAllData = async page => {
  await pressButton(page, 'Delete all my data');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await pressButton(page, 'Delete everything');
};

test.beforeEach(async ({app, page}) => {
  await app.open(createEveryRecordType());
  await pressButton(page, 'Settings');
});

test('acceptance check 9: the export is valid and contains every record', async ({
  api,
  page,
}) => {
  const exportDocument = JSON.parse(await downloadExport(page));

  expect(getExportSchemaErrors(exportDocument)).toEqual([]);
  expect(exportDocument).toMatchObject((await api.get('/sync')).records);
  expect(
    Object.values(exportDocument).filter(Array.isArray).flat(),
  ).toHaveLength(11);
});

test('acceptance check 10: Delete all my data leaves no row on the server', async ({
  api,
  page,
}) => {
  await deleteAllData(page);

  await expect(page.getByRole('button', {name: 'Start'})).toBeVisible();
  expect(await countOwnedRows(api.profileId)).toBe('0');
});

test('acceptance check 11: feedback of five characters is confirmed and stored', async ({
  api,
  page,
}) => {
  await pressButton(page, 'Send feedback');
  await page.getByLabel('Your message').fill('Hello');
  await pressButton(page, 'Send');

  await expect(page.getByText('Feedback sent. Thank you!')).toBeVisible();
  expect(
    await runDjangoShell(
      `print(Feedback.objects.get(owner_id="${api.profileId}").text)`,
    ),
  ).toBe('Hello');
});

test('acceptance check 12: Send stays disabled for empty feedback', async ({
  page,
}) => {
  await pressButton(page, 'Send feedback');

  await expect(
    page.getByRole('button', {name: 'Send', exact: true}),
  ).toBeDisabled();
});

test('an offline export loads completely into a new profile', async ({
  app,
  page,
}) => {
  // The banner moves the rows, so a click during its change can miss.
  const offlineBanner = page.getByText('Offline — read only').last();
  await app.goOffline();
  await expect(offlineBanner).toBeVisible();
  const exportText = await downloadExport(page);
  await app.goOnline();
  await expect(offlineBanner).toBeHidden();
  await deleteAllData(page);
  await pressButton(page, 'Start');

  await pressButton(page, 'Settings');
  await pressButton(page, 'Import');
  await pressButton(page, /Plotlantern export/);
  await chooseJsonFile(page, 'Choose a file', exportText);
  await pressButton(page, 'Import 11 entries');

  await expect(page.getByText('11New')).toBeVisible();
});

test('the recovery code connects a second device', async ({browser, page}) => {
  await pressButton(page, 'Recovery code');
  await pressButton(page, 'Show my code');
  await pressButton(page, 'Copy');
  const code = await page.evaluate('navigator.clipboard.readText()');

  const secondPage = await browser.newPage();
  await secondPage.goto('/');
  await pressButton(secondPage, 'I have a recovery code');
  await secondPage.getByRole('textbox').fill(code);
  await pressButton(secondPage, 'Connect this device');

  await expect(secondPage.getByText('The Salt Road')).toBeVisible();
  await secondPage.close();
});
