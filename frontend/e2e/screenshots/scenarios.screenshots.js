import openScenario from '../support/openScenario';
import {pressButton} from '../support/pageActions';
import {expect, test} from '../support/screenshotFixtures';

test('Scenario detail', async ({page, app, t, example, capture}) => {
  await app.open();
  await openScenario(page, t, example.scenarios[0].title);
  await capture('scenario-detail');

  await pressButton(page, t('common.moreActions'));
  await capture('scenario-menu');
  await pressButton(page, t('scenarios.duplicate.action'));
  await expect(page.getByText(t('scenarios.duplicate.title'))).toBeVisible();
  await capture('scenario-duplicate');
  await pressButton(page, t('common.closeSheet'));

  await pressButton(page, t('roles.filter.title'));
  await capture('scenario-role-filter');
  await pressButton(page, t('common.done'));

  await page.getByRole('searchbox').fill('Bram');
  await capture('scenario-role-search');
  await page.getByRole('searchbox').fill('zzz');
  await capture('scenario-no-matches');
  await pressButton(page, t('common.clearFilters'));

  await pressButton(page, t('roles.collapseAll'));
  await page.mouse.wheel(0, 400);
  await capture('scenario-collapsed');

  await app.goOffline();
  await page.mouse.wheel(0, -800);
  await capture('scenario-offline');
});

test('role selection', async ({page, app, t, example, capture}) => {
  await app.open();
  await openScenario(page, t, example.scenarios[0].title);
  await pressButton(page, t('roles.select'));
  await page.mouse.wheel(0, 400);
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await capture('scenario-role-selection');

  await pressButton(page, t('roles.move'));
  await capture('scenario-move-roles');
  await pressButton(page, t('common.closeSheet'));

  await pressButton(page, t('common.delete'));
  await capture('scenario-delete-roles');
});

test('factions', async ({page, app, t, example, capture}) => {
  await app.open();
  await openScenario(page, t, example.scenarios[0].title);
  await pressButton(page, t('common.moreActions'));
  await pressButton(page, t('factions.reorder'));
  await expect(page.getByText(t('factions.reorderHint'))).toBeVisible();
  await capture('faction-order');

  await page
    .getByRole('button', {name: example.factions[0].name, exact: true})
    .click();
  await capture('faction-detail');

  await pressButton(page, t('common.edit'));
  await capture('faction-editor');
});

test('roles', async ({page, app, api, t, example, capture}) => {
  await app.open();
  await openScenario(page, t, example.scenarios[0].title);
  await page.mouse.wheel(0, 300);
  await pressButton(page, /^Edda/);
  await capture('role-detail');

  await pressButton(page, t('roles.revealSecrets'));
  await page.mouse.wheel(0, 400);
  await capture('role-detail-secrets');

  await pressButton(page, t('common.edit'));
  await capture('role-editor');
  await pressButton(page, t('common.close'));

  await app.goOffline();
  await capture('role-detail-offline');

  const roles = await api.listRecords('roles');
  await api.delete(
    `/roles/${roles.find(({name}) => name.startsWith('Edda')).id}`,
  );
  await app.goOnline();
  await expect(page.getByText(t('common.recordDeleted'))).toBeVisible();
  await capture('role-deleted-elsewhere');
});

test('a new scenario', async ({page, app, t, example, capture}) => {
  await app.open(null);
  await pressButton(page, t('home.new.scenarios'));
  await pressButton(page, t('common.save'));
  await capture('scenario-editor-invalid');

  const {title, premise} = example.scenarios[0];
  await page.getByLabel(t('scenarios.fields.title')).fill(title);
  await page.getByLabel(t('scenarios.fields.premise')).fill(premise);
  await capture('scenario-editor');

  await pressButton(page, t('common.save'));
  await expect(page.getByText(t('roles.empty'))).toBeVisible();
  await capture('scenario-empty');
});
