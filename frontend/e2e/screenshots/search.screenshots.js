import noop from 'lodash/noop';
import times from 'lodash/times';
import {buildLibraryItem} from '../../__tests__/support/recordBuilders';
import {pressButton, pressRow} from '../support/pageActions';
import {expect, test} from '../support/screenshotFixtures';

test('search', async ({page, app, t, example, capture}) => {
  const searchField = page.getByRole('searchbox', {
    name: t('common.searchEverything'),
  });

  await app.open();
  await pressButton(page, t('common.searchEverything'));
  await capture('search-empty');

  await searchField.fill('muller');
  await capture('search-results');
  await pressRow(page, /^Jörn Müller/);
  await pressButton(page, t('common.moreActions'));
  await pressButton(page, t('common.pin'));
  await pressButton(page, t('common.back'));

  await searchField.fill('edda');
  await capture('search-scenario-results');
  await pressRow(page, /^Edda/);
  await pressButton(page, t('common.back'));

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

test('search during the first sync', async ({page, app, t, capture}) => {
  await page.route('**/sync*', noop);
  await app.openSignedOut();
  await pressButton(page, t('session.start'));
  await pressButton(page, t('common.searchEverything'));
  await page.getByRole('searchbox').fill('muller');
  await expect(page.getByText(t('search.incomplete'))).toBeVisible();
  await capture('search-first-sync');
});

test('search while the index is built', async ({page, app, t, capture}) => {
  // Indexing a large library continues in zero-delay timers, which never fire here.
  await page.addInitScript(() => {
    const {setTimeout} = window;
    window.setTimeout = (callback, delay, ...args) =>
      delay === 0 ? undefined : setTimeout(callback, delay, ...args);
  });
  await app.open({
    libraryItems: times(20, () => buildLibraryItem({body: 'ü'.repeat(50_000)})),
  });
  await pressButton(page, t('common.searchEverything'));
  await page.getByRole('searchbox').fill('muller');
  await expect(page.getByText(t('search.searching'))).toBeVisible();
  await capture('search-indexing');
});
