import {test} from '../support/screenshotFixtures';

test('search', async ({page, app, t, example, capture}) => {
  const clickButton = name =>
    page.getByRole('button', {name, exact: true}).first().click();
  const searchField = page.getByRole('searchbox', {
    name: t('common.searchEverything'),
  });

  await app.open();
  await clickButton(t('common.searchEverything'));
  await capture('search-empty');

  await searchField.fill('muller');
  await capture('search-results');
  await clickButton(/^Jörn Müller/);
  await clickButton(t('common.pin'));
  await clickButton(t('common.back'));

  await searchField.fill('edda');
  await capture('search-scenario-results');
  await clickButton(/^Edda/);
  await clickButton(t('common.back'));

  await searchField.fill(
    example.roles.find(role => role.secrets).secrets.slice(0, 30),
  );
  await capture('search-secret-match');

  await searchField.fill('xyzzy');
  await capture('search-no-matches');

  await app.goOffline();
  await searchField.clear();
  await capture('search-shortcuts-offline');
});
