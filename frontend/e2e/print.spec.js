import {
  buildFaction,
  buildRole,
  buildScenario,
} from '../__tests__/support/recordBuilders';
import {expect, test} from './support/fixtures';
import runDjangoShell from './support/runDjangoShell';

const readPdfText = filePath =>
  runDjangoShell(
    `import pypdf; print(*(page.extract_text() for page in pypdf.PdfReader(${JSON.stringify(filePath)}).pages))`,
  );

test('prints the player sheets of one faction with the chosen fields', async ({
  page,
  app,
}) => {
  const scenario = buildScenario({title: 'The "Feud" 1/2'});
  const faction = buildFaction({scenarioId: scenario.id, name: 'River Clan'});
  const member = buildRole({
    scenarioId: scenario.id,
    factionId: faction.id,
    name: 'Żaneta Łęcka',
    brief: 'Clan chief',
    goals: 'Keep the ford',
    secrets: 'Burned the granary',
  });
  const otherRole = buildRole({scenarioId: scenario.id, name: 'Oren Crag'});
  await app.open({
    scenarios: [scenario],
    factions: [faction],
    roles: [member, otherRole],
  });
  await page.getByRole('tab', {name: 'Scenarios'}).click();
  await page.getByRole('button', {name: scenario.title}).click();
  await page.getByRole('button', {name: 'More actions'}).click();
  await page.getByRole('button', {name: 'Print'}).click();
  await page.getByRole('radio', {name: 'River Clan'}).click();
  await page.getByRole('switch', {name: 'Brief'}).check();
  await page.getByRole('switch', {name: 'Goals'}).check();

  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', {name: 'Create PDF'}).click();
  const download = await downloadPromise;

  expect(download.suggestedFilename()).toBe(
    'The _Feud_ 1_2 - Player sheets.pdf',
  );
  const text = await readPdfText(await download.path());
  expect(text).toMatch(/Żaneta Łęcka.*Clan chief.*Keep the ford/s);
  expect(text).not.toMatch(/granary|Oren/);
});
