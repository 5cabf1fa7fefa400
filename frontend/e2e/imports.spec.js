import {buildRole, buildScenario} from '../__tests__/support/recordBuilders';
import {CAST_PATH, VAULT_PATH, chooseFile} from './support/fileActions';
import {expect, test} from './support/fixtures';
import {pressButton, pressRow, selectTab} from './support/pageActions';

const scenario = buildScenario({title: 'Border Feud'});

const openScenario = async ({page, app}, roles = []) => {
  await app.open({scenarios: [scenario], roles});
  await selectTab(page, 'Scenarios');
  await pressRow(page, 'Border Feud');
};

const previewCast = async (page, file) => {
  await pressButton(page, 'Import a spreadsheet');
  await chooseFile(page, 'Choose a file', file);
};

test('imports a cast from a spreadsheet', async ({page, app}) => {
  await openScenario({page, app});
  await previewCast(page, CAST_PATH);
  await pressButton(page, 'Import 3 roles');
  await pressButton(page, 'Done');

  await expect(page.getByRole('button', {name: 'Kestrel Vane'})).toBeVisible();
});

test('finds nothing to import in an exported cast', async ({page, app}) => {
  await openScenario({page, app}, [
    buildRole({scenarioId: scenario.id, goals: '=Win the vote'}),
  ]);
  await pressButton(page, 'More actions');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export cast as spreadsheet'),
  ]);
  await pressButton(page, 'Add to the cast');
  await previewCast(page, await download.path());

  await expect(page.getByText('1 is already up to date.')).toBeVisible();
});

test('imports a zipped vault', async ({page, app, api}) => {
  await app.open();
  await selectTab(page, 'Library');
  await pressButton(page, 'Import Markdown notes');
  await chooseFile(page, 'Choose files', VAULT_PATH);
  await pressButton(page, 'Import 3 notes');
  await pressButton(page, 'Done');

  await expect(page.getByRole('button', {name: 'Isolde Marsh'})).toBeVisible();
  expect(await api.listRecords('links')).toHaveLength(2);
});
