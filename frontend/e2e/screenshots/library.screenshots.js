import {test} from '../support/screenshotFixtures';

const clickButton = (page, name) =>
  page.getByRole('button', {name, exact: true}).click();
const clickTab = (page, name) => page.getByRole('tab', {name}).click();
const clickRow = (page, title) =>
  page.getByText(title, {exact: true}).filter({visible: true}).click();

const openItem = async (page, t, item) => {
  await clickTab(page, t(`library.tabs.${item.type}`));
  await page.getByRole('searchbox').fill(item.title);
  await clickRow(page, item.title);
};

test('library lists', async ({page, app, api, t, example, capture}) => {
  await app.open(null);
  await clickTab(page, t('home.tabs.libraryItems'));
  await capture('library-empty');
  await clickButton(page, t('home.new.npc'));
  await capture('library-editor-new');

  await api.importRecords(example);
  await app.restart();
  await page.getByRole('searchbox').fill('xyzzy');
  await capture('library-no-matches');
  await clickButton(page, t('common.clearFilters'));
  await capture('library-npcs');
  await clickButton(page, t('library.menu'));
  await capture('library-menu');
  await clickButton(page, t('common.closeSheet'));

  await app.goOffline();
  await page.getByRole('checkbox').first().click();
  await capture('library-offline-tag');
  await clickRow(page, 'Jörn Müller');
  await capture('library-npc-offline');
});

test('library items', async ({page, app, t, example, capture}) => {
  const findItem = type =>
    example.libraryItems.find(item => item.type === type);
  const {targetNpcId} = example.relationships.find(
    relationship => relationship.targetNpcId,
  );

  await app.open();
  await clickTab(page, t('home.tabs.libraryItems'));
  await openItem(
    page,
    t,
    example.libraryItems.find(item => item.id === targetNpcId),
  );
  await capture('library-npc');
  await clickButton(page, t('common.edit'));
  await capture('library-editor');
  await clickButton(page, t('library.editor.linkTo.adventure'));
  await capture('library-editor-picker');
  await clickButton(page, t('common.closeSheet'));
  await clickButton(page, t('common.close'));
  await clickButton(page, t('common.back'));

  await openItem(page, t, findItem('readAloud'));
  await capture('library-at-the-table');
  await clickButton(page, t('library.details'));
  await capture('library-read-aloud');
  await clickButton(page, t('common.back'));

  await openItem(page, t, findItem('handout'));
  await capture('library-handout');
  await clickButton(page, t('library.showToPlayers'));
  await capture('library-handout-display');
});

test('linked items', async ({page, app, t, example, capture}) => {
  await app.open();
  await clickTab(page, t('home.tabs.adventures'));
  await clickRow(page, example.adventures[0].title);
  await capture('linked-items');
  const {itemId} = example.links.find(
    link => link.targetId === example.adventures[0].id,
  );
  await clickButton(
    page,
    example.libraryItems.find(item => item.id === itemId).title,
  );
  await capture('linked-item-preview');
  await clickButton(page, t('common.closeSheet'));
  await clickButton(page, t('library.links.add'));
  await capture('linked-add-menu');
  await clickButton(page, t('library.links.pickExisting'));
  await page.getByRole('checkbox').first().click();
  await capture('linked-item-picker');
  await clickButton(page, t('common.closeSheet'));
  await clickButton(page, t('library.links.unlink'));
  await capture('linked-items-unlinking');
  await clickButton(page, t('common.back'));

  await clickTab(page, t('home.tabs.scenarios'));
  await clickRow(page, example.scenarios[0].title);
  await clickTab(page, t('home.tabs.libraryItems'));
  await capture('linked-scenario-tab');
});
