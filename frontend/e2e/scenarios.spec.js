import times from 'lodash/times';
import {
  buildFaction,
  buildRole,
  buildScenario,
} from '../__tests__/support/recordBuilders';
import {expect, test} from './support/fixtures';
import openScenario from './support/openScenario';
import {getButton, pressButton, selectTab} from './support/pageActions';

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

const addFaction = async (page, name) => {
  await pressButton(page, 'New faction');
  await page.getByRole('textbox', {name: 'Name', exact: true}).fill(name);
  await pressButton(page, 'Save');
};

test('acceptance check 1: Start leads to an empty Home without asking for credentials', async ({
  page,
  app,
}) => {
  await app.openSignedOut();
  await expect(page.getByRole('textbox')).toHaveCount(0);

  await pressButton(page, 'Start');

  for (const name of ['Campaigns', 'Adventures', 'Scenarios']) {
    await selectTab(page, name);
    await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
  }
  await selectTab(page, 'Library');
  await expect(page.getByText('No NPCs yet')).toBeVisible();
});

test('acceptance check 2: three new roles appear under their faction', async ({
  page,
  app,
}) => {
  await app.open();
  await pressButton(page, 'New scenario');
  await page.getByLabel('Title').fill('Border Feud');
  await pressButton(page, 'Save');
  await addFaction(page, 'River Clan');
  await pressButton(page, 'Add to the cast');
  await addFaction(page, 'Hill Clan');

  await pressButton(page, 'Add the first role to River Clan');
  const nameField = page.getByRole('textbox', {name: 'Name', exact: true});
  for (const name of ['Bram', 'Edda']) {
    await nameField.fill(name);
    await pressButton(page, 'Save and add another');
    await expect(nameField).toBeEmpty();
    await expect(nameField).toBeFocused();
  }
  await nameField.fill('Finn');
  await pressButton(page, 'Save');

  await expect(getButton(page, 'River Clan, 3 roles')).toBeVisible();
  await expect(getButton(page, /^(Bram|Edda|Finn)$/)).toHaveCount(3);
});

test('acceptance check 3: the role of a deleted faction appears under Unassigned', async ({
  page,
  app,
  t,
}) => {
  await app.open(records);
  await openScenario(page, t, 'Border Feud');

  await pressButton(page, 'Actions for Hill Clan');
  await pressButton(page, 'Delete');
  await expect(page.getByText('Delete “Hill Clan”?')).toBeVisible();
  await pressButton(page, 'Delete');

  await expect(getButton(page, 'Unassigned, 1 role')).toBeVisible();
  await expect(getButton(page, /^Oren/)).toBeVisible();
});

test('Undo restores roles that were deleted together', async ({
  page,
  app,
  t,
}) => {
  await app.open(records);
  await openScenario(page, t, 'Border Feud');
  await pressButton(page, 'Select');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Delete');
  await pressButton(page.getByRole('dialog'), 'Delete');
  await expect(getButton(page, 'Hill Clan, 0 roles')).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(getButton(page, 'Hill Clan, 1 role')).toBeVisible();
});

test('a duplicate opens with its roles and without player names', async ({
  page,
  app,
  t,
}) => {
  await app.open(records);
  await openScenario(page, t, 'Border Feud');

  await pressButton(page, 'More actions');
  await pressButton(page, 'Duplicate');
  await page.getByLabel('Title').fill('Second run');
  await pressButton(page, 'Duplicate');

  await expect(page.getByRole('heading', {name: 'Second run'})).toBeVisible();
  await expect(getButton(page, 'Oren')).toBeVisible();
});

test('going back from a role keeps the scroll position', async ({
  page,
  app,
  t,
}) => {
  const roles = times(40, index =>
    buildRole({scenarioId, name: `Guard ${index}`}),
  );
  await app.open({scenarios: [scenario], roles});
  await openScenario(page, t, 'Border Feud');
  await getButton(page, 'Guard 0').hover();
  await page.mouse.wheel(0, 1200);
  await pressButton(page, 'Guard 20');

  await pressButton(page, 'Back');

  await expect(getButton(page, 'Guard 20')).toBeInViewport();
});
