import {pressButton, pressRow, selectTab} from '../support/pageActions';
import {test} from '../support/screenshotFixtures';

const openItem = async (page, t, item) => {
  await selectTab(page, t(`library.tabs.${item.type}`));
  await page.getByRole('searchbox').fill(item.title);
  await pressButton(page, new RegExp(`^${item.title}`));
};

test('library lists', async ({page, app, api, t, example, capture}) => {
  await app.open(null);
  await selectTab(page, t('home.tabs.libraryItems'));
  await capture('library-empty');
  await pressButton(page, t('home.new.npc'));
  await capture('library-editor-new');

  await api.importRecords(example);
  await app.restart();
  await page.getByRole('searchbox').fill('xyzzy');
  await capture('library-no-matches');
  await pressButton(page, t('common.clearFilters'));
  await capture('library-npcs');
  await pressButton(page, t('library.menu'));
  await capture('library-menu');
  await pressButton(page, t('common.closeSheet'));

  await app.goOffline();
  await page.getByRole('checkbox').first().click();
  await capture('library-offline-tag');
  await pressRow(page, 'Jörn Müller');
  await capture('library-npc-offline');
});

test('library items', async ({page, app, t, example, capture}) => {
  const findItem = type =>
    example.libraryItems.find(item => item.type === type);
  const {targetNpcId} = example.relationships.find(
    relationship => relationship.targetNpcId,
  );

  await app.open();
  await selectTab(page, t('home.tabs.libraryItems'));
  await openItem(
    page,
    t,
    example.libraryItems.find(item => item.id === targetNpcId),
  );
  await capture('library-npc');
  await pressButton(page, t('common.edit'));
  await capture('library-editor');
  await pressButton(page, t('library.editor.linkTo.adventure'));
  await capture('library-editor-picker');
  await pressButton(page, t('common.closeSheet'));
  await pressButton(page, t('common.close'));
  await pressButton(page, t('common.back'));

  await openItem(page, t, findItem('readAloud'));
  await capture('library-at-the-table');
  await pressButton(page, t('library.details'));
  await capture('library-read-aloud');
  await pressButton(page, t('common.back'));

  await openItem(page, t, findItem('handout'));
  await capture('library-handout');
  await pressButton(page, t('library.showToPlayers'));
  await capture('library-handout-display');
});

test('linked items', async ({page, app, t, example, capture}) => {
  await app.open();
  await selectTab(page, t('home.tabs.adventures'));
  await pressRow(page, example.adventures[0].title);
  await capture('linked-items');
  const {itemId} = example.links.find(
    link => link.targetId === example.adventures[0].id,
  );
  await pressButton(
    page,
    example.libraryItems.find(item => item.id === itemId).title,
  );
  await capture('linked-item-preview');
  await pressButton(page, t('common.closeSheet'));
  await pressButton(page, t('library.links.add'));
  await capture('linked-add-menu');
  await pressButton(page, t('library.links.pickExisting'));
  await page.getByRole('checkbox').first().click();
  await capture('linked-item-picker');
  await pressButton(page, t('common.closeSheet'));
  await pressButton(page, t('library.links.unlink'));
  await capture('linked-items-unlinking');
  await pressButton(page, t('common.back'));

  await selectTab(page, t('home.tabs.scenarios'));
  await pressRow(page, example.scenarios[0].title);
  await selectTab(page, t('home.tabs.libraryItems'));
  await capture('linked-scenario-tab');
});
