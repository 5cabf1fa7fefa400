import {
  buildAdventure,
  buildCampaign,
} from '../../__tests__/support/recordBuilders';
import exhaustDraftQuota from '../support/exhaustDraftQuota';
import holdAndDrag from '../support/holdAndDrag';
import {expect, test as screenshotTest} from '../support/screenshotFixtures';

const test = screenshotTest.extend({
  /** Presses the button whose whole label is the translation of `key`. */
  pressButton: ({page, t}, provide) =>
    provide((key, values) =>
      page
        .getByRole('button', {name: t(key, values), exact: true})
        .last()
        .click(),
    ),

  /** Presses the card or row whose label contains `title`. */
  pressRow: ({page}, provide) =>
    provide(({title}) =>
      page.getByRole('button', {name: title}).first().click(),
    ),

  openExampleAdventure: ({app, example, pressRow}, provide) =>
    provide(async () => {
      await app.open();
      await pressRow(example.campaigns[0]);
      await pressRow(example.adventures[1]);
    }),
});

test('campaign', async ({
  page,
  app,
  t,
  example,
  capture,
  pressButton,
  pressRow,
}) => {
  const oneShot = buildAdventure({title: 'A Court of Eels'});
  await app.open({...example, adventures: [...example.adventures, oneShot]});
  await pressRow(example.campaigns[0]);
  await capture('campaign-detail');

  const {title} = example.adventures[0];
  await holdAndDrag(page, page.getByText(title, {exact: true}), 24);
  await capture('campaign-dragging');
  await page.mouse.up();

  await pressButton('campaigns.addExisting');
  await page.getByRole('checkbox', {name: oneShot.title}).click();
  await capture('campaign-add-existing');
  await pressButton('common.closeSheet');

  await pressButton('common.arrange', {title});
  await capture('campaign-adventure-menu');
  await pressButton('common.closeSheet');

  await pressButton('common.moreActions');
  await pressButton('common.delete');
  await expect(page.getByText(t('common.deleteMessage'))).toBeVisible();
  await capture('campaign-delete');
  await pressButton('common.cancel');

  await pressButton('common.edit');
  await capture('campaign-editor');
  await pressButton('common.close');

  await app.goOffline();
  await capture('campaign-offline');
});

test('empty campaign and adventure', async ({
  page,
  app,
  t,
  example,
  capture,
  pressButton,
  pressRow,
}) => {
  const campaign = buildCampaign({title: example.campaigns[0].title});
  await app.open({campaigns: [campaign]});
  await pressRow(campaign);
  await capture('campaign-empty');

  await pressButton('campaigns.createAdventure');
  await capture('adventure-editor-new');

  await page
    .getByLabel(t('adventures.fields.title'), {exact: true})
    .fill(example.adventures[0].title);
  await pressButton('common.save');
  await pressRow(example.adventures[0]);
  await capture('adventure-empty');
});

test('adventure', async ({
  page,
  t,
  example,
  capture,
  pressButton,
  openExampleAdventure,
}) => {
  await openExampleAdventure();
  await capture('adventure-detail');

  await pressButton('common.moreActions');
  await capture('adventure-menu');
  await pressButton('common.closeSheet');

  await pressButton('common.edit');
  await capture('adventure-editor');

  await pressButton('adventures.reorder');
  const [{title}] = example.adventures[1].scenes;
  await holdAndDrag(page, page.getByLabel(t('common.arrange', {title})), 80);
  await capture('adventure-scene-order');
  await page.mouse.up();
  await pressButton('common.done');

  await pressButton('adventures.addScene');
  await page.getByLabel(t('adventures.fields.sceneBody')).click();
  await capture('adventure-editor-new-scene');
});

test('run mode', async ({
  app,
  t,
  example,
  capture,
  pressButton,
  pressRow,
  openExampleAdventure,
}) => {
  await openExampleAdventure();
  await pressButton('adventures.run');
  await capture('run-mode');

  await pressRow(example.libraryItems[0]);
  await capture('run-mode-preview');
  await pressButton('common.closeSheet');

  await pressButton('adventures.scenes');
  await capture('run-mode-scene-list');
  await pressButton('common.closeSheet');

  const dieLetter = t('dice.dieLetter');
  await pressButton('dice.title');
  await capture('dice-sheet-empty');
  await pressButton('dice.roll', {notation: `1${dieLetter}20`});
  await pressButton('dice.increase', {label: t('dice.dieCount')});
  await pressButton('dice.increase', {label: t('dice.modifier')});
  await pressButton('dice.roll', {notation: `2${dieLetter}6+1`});
  await capture('dice-sheet');
  await pressButton('common.closeSheet');

  await app.goOffline();
  await pressButton('dice.roll', {notation: `2${dieLetter}6+3`});
  await capture('run-mode-offline-roll');

  await pressButton('adventures.nextScene');
  await pressButton('common.close');
  await capture('adventure-offline-resume');
});

test('AI draft', async ({
  page,
  app,
  t,
  capture,
  pressButton,
  openExampleAdventure,
}) => {
  const promptField = page.getByLabel(t('drafts.prompt'));
  const prompt = t('drafts.promptExamples.npc');
  const resultTitle = page.getByText(t('drafts.resultTitle'));
  await openExampleAdventure();
  await pressButton('common.aiDraft');
  await capture('draft-input');

  await pressButton('drafts.generate');
  await expect(resultTitle).toBeVisible();
  await capture('draft-result-adventure');

  await pressButton('drafts.replaceFields');
  await expect(resultTitle).toBeHidden();
  await capture('draft-replace');
  await pressButton('common.cancel');

  await pressButton('drafts.tryAgain');
  await page.getByRole('tab', {name: t('drafts.kinds.npc')}).click();
  await promptField.fill(`${prompt} [fail]`);
  await pressButton('drafts.generate');
  await expect(page.getByText(t('drafts.failed'))).toBeVisible();
  await capture('draft-failed');

  await promptField.fill(`${prompt} [delay:3]`);
  await pressButton('drafts.generate');
  await capture('draft-progress');
  await expect(resultTitle).toBeVisible();
  await capture('draft-result-npc');
  await pressButton('drafts.discard');

  await pressButton('common.aiDraft');
  await promptField.fill(prompt);
  await app.goOffline();
  await capture('draft-offline');
});

test('AI draft limit', async ({
  api,
  capture,
  pressButton,
  openExampleAdventure,
}) => {
  await exhaustDraftQuota(api);
  await openExampleAdventure();
  await pressButton('common.aiDraft');
  await pressButton('drafts.generate');
  await capture('draft-limit');
});
