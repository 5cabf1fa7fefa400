import openScenario from '../support/openScenario';
import {pressButton, pressRow, selectTab} from '../support/pageActions';
import {expect, test} from '../support/screenshotFixtures';

const openTab = (page, t, tab) => selectTab(page, t(`scenarios.tabs.${tab}`));

const closeSheet = async (page, t) => {
  await pressButton(page, t('common.closeSheet'));
  await expect(page.getByRole('dialog')).toBeHidden();
};

test('Relations', async ({page, app, t, example, capture}) => {
  const [{name: roleName}] = example.roles;
  await app.open();
  await openScenario(page, t, example.scenarios[0].title);
  await openTab(page, t, 'relations');
  const label = await page
    .locator('svg text', {
      hasText: new RegExp(example.roles.map(role => role.name).join('|')),
    })
    .first()
    .boundingBox();
  await capture('relations-graph');
  await page.mouse.click(label.x + label.width / 2, label.y + label.height / 2);
  await capture('relations-focus');

  await pressButton(page, t('relationships.new'));
  await capture('relationship-picker');
  await closeSheet(page, t);

  await pressButton(page, t('relationships.showList'));
  await capture('relations-list');
  await pressRow(page, roleName);
  await capture('relationship-sheet');
  await pressButton(page.getByRole('dialog'), t('common.edit'));
  await capture('relationship-editor');
  await pressButton(page, t('common.close'));

  await page.getByRole('searchbox').fill('zzz');
  await capture('relations-no-matches');
  await pressButton(page, t('relationships.showGraph'));
  await page.getByRole('checkbox').first().click();
  await app.goOffline();
  await capture('relations-filtered-offline');
});

test('Plots', async ({page, app, t, example, capture}) => {
  await app.open();
  await openScenario(page, t, example.scenarios[0].title);
  await openTab(page, t, 'plots');
  await capture('plots');
  await pressRow(page, example.plots[0].title);
  await capture('plot-detail');

  await pressButton(page, t('plots.addRoles.title'));
  await page.getByRole('checkbox').first().click();
  await capture('plot-add-roles');
  await closeSheet(page, t);
  await pressButton(page, t('plots.addFaction.title'));
  await capture('plot-add-faction');
  await closeSheet(page, t);

  await pressButton(page, t('common.edit'));
  await capture('plot-editor');
  await pressButton(page, t('common.close'));
  await pressRow(page, t('plots.part.actionsFor', {name: ''}));
  await pressButton(page, t('plots.part.edit'));
  await expect(page.getByRole('textbox')).toBeVisible();
  await capture('plot-part-editor');
});

test('Schedule', async ({page, app, t, example, capture}) => {
  const {title} = example.scheduleEntries[2];
  await app.open();
  await openScenario(page, t, example.scenarios[0].title);
  await openTab(page, t, 'schedule');
  await capture('schedule');

  await pressButton(page, t('schedule.clock.action.notStarted'));
  await pressRow(page, title);
  await capture('schedule-entry');
  await pressButton(page, t('schedule.clock.setHere'));
  await capture('schedule-running');

  await pressRow(page, title);
  await pressButton(page.getByRole('dialog'), t('common.edit'));
  await capture('schedule-editor');
  await pressButton(page, t('common.close'));

  await app.goOffline();
  await pressButton(page, t('schedule.clock.action.running'));
  await capture('schedule-paused-offline');
});

test('Checks', async ({page, app, t, example, capture}) => {
  await app.open();
  await openScenario(page, t, example.scenarios[0].title);
  await pressRow(page, t('scenarios.statistics.toCheck'));
  await capture('checks');
  await pressButton(page, t('checks.settings.title'));
  await capture('checks-settings');
});

test('drop-out and player view', async ({page, app, t, example, capture}) => {
  const [{name: roleName}] = example.roles;
  await app.open();
  await openScenario(page, t, example.scenarios[0].title);
  await page.getByText(roleName, {exact: true}).click();

  await pressButton(page, t('common.moreActions'));
  await pressButton(page, t('dropOut.title'));
  await expect(
    page.getByRole('heading', {name: t('dropOut.title')}),
  ).toBeVisible();
  await capture('drop-out');
  await page.getByText(t('dropOut.handOver'), {exact: true}).first().click();
  await capture('drop-out-hand-over');
  await closeSheet(page, t);
  await pressButton(page, t('common.back'));

  await pressButton(page, t('roles.showToPlayer'));
  await page.getByRole('switch', {name: t('roles.fields.goals')}).click();
  await capture('player-view-setup');
  await pressButton(page, t('playerView.setup.confirm'));
  await capture('player-view');
});

test('an empty scenario', async ({page, app, t, example, capture}) => {
  const scenarios = [{...example.scenarios[0], playerCount: 0}];
  await app.open({scenarios});
  await openScenario(page, t, scenarios[0].title);
  for (const tab of ['plots', 'relations', 'schedule']) {
    await openTab(page, t, tab);
    await capture(`${tab}-empty`);
  }
  await openTab(page, t, 'roles');
  await pressRow(page, t('scenarios.statistics.toCheck'));
  await capture('checks-empty');
});
