import exhaustDraftQuota from '../support/exhaustDraftQuota';
import openExampleAdventure from '../support/openExampleAdventure';
import {pressButton, selectTab} from '../support/pageActions';
import {expect, test} from '../support/screenshotFixtures';

test('AI draft', async ({page, app, t, example, capture}) => {
  const promptField = page.getByLabel(t('drafts.prompt'));
  const prompt = t('drafts.promptExamples.npc');
  const resultTitle = page.getByText(t('drafts.resultTitle'));
  await app.open();
  await openExampleAdventure(page, example);
  await pressButton(page, t('common.aiDraft'));
  await capture('draft-input');

  await pressButton(page, t('drafts.generate'));
  await expect(resultTitle).toBeVisible();
  await capture('draft-result-adventure');

  await pressButton(page, t('drafts.replaceFields'));
  await expect(resultTitle).toBeHidden();
  await capture('draft-replace');
  await pressButton(page, t('common.cancel'));

  await pressButton(page, t('drafts.tryAgain'));
  await selectTab(page, t('drafts.kinds.npc'));
  await promptField.fill(`${prompt} [fail]`);
  await pressButton(page, t('drafts.generate'));
  await expect(page.getByText(t('drafts.failed'))).toBeVisible();
  await capture('draft-failed');

  await promptField.fill(`${prompt} [delay:3]`);
  await pressButton(page, t('drafts.generate'));
  await capture('draft-progress');
  await expect(resultTitle).toBeVisible();
  await capture('draft-result-npc');
  await pressButton(page, t('drafts.discard'));

  await pressButton(page, t('common.aiDraft'));
  await promptField.fill(prompt);
  await app.goOffline();
  await capture('draft-offline');
});

test('AI draft limit', async ({page, app, api, t, example, capture}) => {
  await exhaustDraftQuota(api);
  await app.open();
  await openExampleAdventure(page, example);
  await pressButton(page, t('common.aiDraft'));
  await pressButton(page, t('drafts.generate'));
  await capture('draft-limit');
});
