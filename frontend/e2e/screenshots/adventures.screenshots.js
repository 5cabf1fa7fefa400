import holdAndDrag from '../support/holdAndDrag';
import openExampleAdventure from '../support/openExampleAdventure';
import {pressButton, pressRow} from '../support/pageActions';
import {test} from '../support/screenshotFixtures';

test('adventure', async ({page, app, t, example, capture}) => {
  await app.open();
  await openExampleAdventure(page, example);
  await capture('adventure-detail');

  await pressButton(page, t('common.moreActions'));
  await capture('adventure-menu');
  await pressButton(page, t('common.closeSheet'));

  await pressButton(page, t('common.edit'));
  await capture('adventure-editor');

  await pressButton(page, t('adventures.reorder'));
  const [{title}] = example.adventures[1].scenes;
  await holdAndDrag(page, page.getByLabel(t('common.arrange', {title})), 80);
  await capture('adventure-scene-order');
  await page.mouse.up();
  await pressButton(page, t('common.done'));

  await pressButton(page, t('adventures.addScene'));
  await page.getByLabel(t('adventures.fields.sceneBody')).click();
  await capture('adventure-editor-new-scene');
});

test('run mode', async ({page, app, t, example, capture}) => {
  await app.open();
  await openExampleAdventure(page, example);
  await pressButton(page, t('adventures.run'));
  await capture('run-mode');

  await pressButton(page, t('prose.expandReadAloud'));
  await capture('run-mode-read-aloud');
  await pressButton(page, t('common.close'));

  await pressRow(page, example.libraryItems[0].title);
  await capture('run-mode-preview');
  await pressButton(page, t('common.closeSheet'));

  await pressButton(page, t('adventures.scenes'));
  await capture('run-mode-scene-list');
  await pressButton(page, t('common.closeSheet'));

  const dieLetter = t('dice.dieLetter');
  await pressButton(page, t('dice.title'));
  await capture('dice-sheet-empty');
  await pressButton(page, t('dice.roll', {notation: `1${dieLetter}20`}));
  await pressButton(page, t('dice.increase', {label: t('dice.dieCount')}));
  await pressButton(page, t('dice.increase', {label: t('dice.modifier')}));
  await pressButton(page, t('dice.roll', {notation: `2${dieLetter}6+1`}));
  await capture('dice-sheet');
  await pressButton(page, t('common.closeSheet'));

  await app.goOffline();
  await pressButton(page, t('adventures.nextScene'));
  await pressButton(page, t('common.close'));
  await capture('adventure-offline-resume');

  await pressRow(page, example.adventures[1].scenes[0].title);
  await pressButton(page, t('dice.roll', {notation: `2${dieLetter}6+3`}));
  await capture('run-mode-offline-roll');
});
