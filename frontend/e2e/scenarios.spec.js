import {
  buildFaction,
  buildRole,
  buildScenario,
} from '../__tests__/support/recordBuilders';
import {expect, test} from './support/fixtures';

const EMPTY_MESSAGE = 'Nothing yet — create your first adventure or scenario';

const scenario = buildScenario({title: 'Border Feud'});
const scenarioId = scenario.id;
const riverClan = buildFaction({scenarioId, name: 'River Clan', sortIndex: 0});
const hillClan = buildFaction({scenarioId, name: 'Hill Clan', sortIndex: 1});
const records = {
  scenarios: [scenario],
  factions: [riverClan, hillClan],
  roles: [
    buildRole({
      scenarioId,
      factionId: hillClan.id,
      name: 'Oren',
      playerName: 'Kim',
    }),
  ],
};

const getButton = (page, name) => page.getByRole('button', {name, exact: true});

const openScenario = async page => {
  await page.getByRole('tab', {name: 'Scenarios'}).click();
  await page.getByRole('button', {name: 'Border Feud'}).click();
};

const addFaction = async (page, name) => {
  await getButton(page, 'Add to the cast').click();
  await getButton(page.getByRole('dialog'), 'New faction').click();
  await page.getByRole('textbox', {name: 'Name', exact: true}).fill(name);
  await getButton(page, 'Save').click();
};

test('acceptance check 1: Start leads to an empty Home without asking for credentials', async ({
  page,
  app,
}) => {
  await app.openSignedOut();
  await expect(page.getByRole('textbox')).toHaveCount(0);

  await getButton(page, 'Start').click();

  for (const name of ['Campaigns', 'Adventures', 'Scenarios']) {
    await page.getByRole('tab', {name}).click();
    await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
  }
  await page.getByRole('tab', {name: 'Library'}).click();
  await expect(page.getByText('No NPCs yet')).toBeVisible();
});

test('acceptance check 2: three new roles appear under their faction', async ({
  page,
  app,
}) => {
  await app.open();
  await getButton(page, 'New scenario').click();
  await page.getByLabel('Title').fill('Border Feud');
  await getButton(page, 'Save').click();
  await addFaction(page, 'River Clan');
  await addFaction(page, 'Hill Clan');

  await getButton(page, 'Add the first role to River Clan').click();
  const nameField = page.getByRole('textbox', {name: 'Name', exact: true});
  for (const name of ['Bram', 'Edda']) {
    await nameField.fill(name);
    await getButton(page, 'Save and add another').click();
    await expect(nameField).toBeEmpty();
    await expect(nameField).toBeFocused();
  }
  await nameField.fill('Finn');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'River Clan, 3 roles')).toBeVisible();
  await expect(getButton(page, /^(Bram|Edda|Finn)$/)).toHaveCount(3);
});

test('acceptance check 3: the role of a deleted faction appears under Unassigned', async ({
  page,
  app,
}) => {
  await app.open(records);
  await openScenario(page);

  await getButton(page, 'Actions for Hill Clan').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Delete “Hill Clan”?')).toBeVisible();
  await getButton(page, 'Delete').click();

  await expect(getButton(page, 'Unassigned, 1 role')).toBeVisible();
  await expect(getButton(page, /^Oren/)).toBeVisible();
});

test('Undo restores roles that were deleted together', async ({page, app}) => {
  await app.open(records);
  await openScenario(page);
  await getButton(page, 'Select').click();
  await getButton(page, 'Select all').click();
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();
  await expect(getButton(page, 'Hill Clan, 0 roles')).toBeVisible();

  await getButton(page, 'Undo').click();

  await expect(getButton(page, 'Hill Clan, 1 role')).toBeVisible();
});

test('a duplicate opens with its roles and without player names', async ({
  page,
  app,
}) => {
  await app.open(records);
  await openScenario(page);

  await getButton(page, 'More actions').click();
  await getButton(page, 'Duplicate').click();
  await page.getByLabel('Title').fill('Second run');
  await getButton(page, 'Duplicate').click();

  await expect(page.getByRole('heading', {name: 'Second run'})).toBeVisible();
  await expect(getButton(page, 'Oren')).toBeVisible();
});
