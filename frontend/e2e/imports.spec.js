import {buildRole, buildScenario} from '../__tests__/support/recordBuilders';
import {expect, test} from './support/fixtures';
import {CAST_PATH, VAULT_PATH, chooseFile} from './support/importActions';

const scenario = buildScenario({title: 'Border Feud'});

const openScenario = async ({page, app}, roles = []) => {
  await app.open({scenarios: [scenario], roles});
  await page.getByRole('tab', {name: 'Scenarios'}).click();
  await page.getByRole('button', {name: 'Border Feud'}).click();
};

const previewCast = async (page, file) => {
  await page.getByRole('button', {name: 'Add to the cast'}).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Import a spreadsheet'})
    .click();
  await chooseFile(page, 'Choose a file', file);
};

test('imports a cast from a spreadsheet', async ({page, app}) => {
  await openScenario({page, app});
  await previewCast(page, CAST_PATH);
  await page.getByRole('button', {name: 'Import 3 roles'}).click();
  await page.getByRole('button', {name: 'Done'}).click();

  await expect(page.getByRole('button', {name: 'Kestrel Vane'})).toBeVisible();
});

test('finds nothing to import in an exported cast', async ({page, app}) => {
  await openScenario({page, app}, [
    buildRole({scenarioId: scenario.id, goals: '=Win the vote'}),
  ]);
  await page.getByRole('button', {name: 'More actions'}).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', {name: 'Export cast as spreadsheet'}).click(),
  ]);
  await previewCast(page, await download.path());

  await expect(page.getByText('1 is already up to date.')).toBeVisible();
});

test('imports a zipped vault', async ({page, app, api}) => {
  await app.open();
  await page.getByRole('tab', {name: 'Library'}).click();
  await page.getByRole('button', {name: 'Import Markdown notes'}).click();
  await chooseFile(page, 'Choose files', VAULT_PATH);
  await page.getByRole('button', {name: 'Import 3 notes'}).click();
  await page.getByRole('button', {name: 'Done'}).click();

  await expect(page.getByRole('button', {name: 'Isolde Marsh'})).toBeVisible();
  expect(await api.listRecords('links')).toHaveLength(2);
});
