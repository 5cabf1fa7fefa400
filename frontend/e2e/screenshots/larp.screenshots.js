import {expect, test} from '../support/screenshotFixtures';

const pressButton = (page, name) =>
  page.getByRole('button', {name}).last().click();

const openTab = (page, t, tab) =>
  page.getByRole('tab', {name: t(`scenarios.tabs.${tab}`)}).click();

const closeSheet = async (page, t) => {
  await pressButton(page, t('common.closeSheet'));
  await expect(page.getByRole('dialog')).toBeHidden();
};

const openScenario = async ({page, app, t, records}) => {
  await app.open(records);
  await page.getByRole('tab', {name: t('home.tabs.scenarios')}).click();
  await pressButton(page, records.scenarios[0].title);
};

test('Relations', async ({page, app, t, example, capture}) => {
  const [{name: roleName}] = example.roles;
  await openScenario({page, app, t, records: example});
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
  await pressButton(page, roleName);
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
  await openScenario({page, app, t, records: example});
  await openTab(page, t, 'plots');
  await capture('plots');
  await pressButton(page, example.plots[0].title);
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
  await pressButton(page, t('plots.part.actionsFor', {name: ''}));
  await pressButton(page, t('plots.part.edit'));
  await expect(page.getByRole('textbox')).toBeVisible();
  await capture('plot-part-editor');
});

test('Schedule', async ({page, app, t, example, capture}) => {
  const {title} = example.scheduleEntries[2];
  await openScenario({page, app, t, records: example});
  await openTab(page, t, 'schedule');
  await capture('schedule');

  await pressButton(page, t('schedule.clock.action.notStarted'));
  await pressButton(page, title);
  await capture('schedule-entry');
  await pressButton(page, t('schedule.clock.setHere'));
  await capture('schedule-running');

  await pressButton(page, title);
  await pressButton(page.getByRole('dialog'), t('common.edit'));
  await capture('schedule-editor');
  await pressButton(page, t('common.close'));

  await app.goOffline();
  await pressButton(page, t('schedule.clock.action.running'));
  await capture('schedule-paused-offline');
});

test('Checks', async ({page, app, t, example, capture}) => {
  await openScenario({page, app, t, records: example});
  await pressButton(page, t('scenarios.statistics.toCheck'));
  await capture('checks');
  await pressButton(page, t('checks.settings.title'));
  await capture('checks-settings');
});

test('drop-out and player view', async ({page, app, t, example, capture}) => {
  const [{name: roleName}] = example.roles;
  await openScenario({page, app, t, records: example});
  await page.getByText(roleName, {exact: true}).click();

  await pressButton(page, t('common.moreActions'));
  await pressButton(page, t('roles.dropOut'));
  await expect(
    page.getByRole('heading', {name: t('dropOut.title')}),
  ).toBeVisible();
  await capture('drop-out');
  await page.getByText(t('dropOut.handOver'), {exact: true}).first().click();
  await capture('drop-out-hand-over');
  await closeSheet(page, t);
  await page.getByRole('button', {name: t('common.back'), exact: true}).click();

  await pressButton(page, t('roles.showToPlayer'));
  await page.getByRole('switch', {name: t('roles.fields.goals')}).click();
  await capture('player-view-setup');
  await pressButton(page, t('playerView.setup.confirm'));
  await capture('player-view');
});

test('an empty scenario', async ({page, app, t, example, capture}) => {
  const scenarios = [{...example.scenarios[0], playerCount: 0}];
  await openScenario({page, app, t, records: {scenarios}});
  for (const tab of ['plots', 'relations', 'schedule']) {
    await openTab(page, t, tab);
    await capture(`${tab}-empty`);
  }
  await openTab(page, t, 'roles');
  await pressButton(page, t('scenarios.statistics.toCheck'));
  await capture('checks-empty');
});
