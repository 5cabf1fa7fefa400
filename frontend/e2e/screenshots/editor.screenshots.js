import {test} from '../support/screenshotFixtures';
import {clickButton} from '../support/settingsActions';

test('editor states', async ({api, app, capture, example, page, t}) => {
  const [localText, remoteText] = example.adventures.map(
    adventure => adventure.summary,
  );
  await app.open();
  const [campaign] = await api.listRecords('campaigns');
  await page.getByRole('button', {name: campaign.title}).click();
  await clickButton(page, t('common.edit'));
  await page.getByLabel(t('campaigns.fields.description')).fill(localText);

  await clickButton(page, t('common.close'));
  await capture('editor-discard-question');
  await page
    .getByRole('button', {name: t('editor.discard.keepForLater')})
    .click();
  await clickButton(page, t('common.edit'));
  await capture('editor-restored');

  await app.goOffline();
  await capture('editor-offline');
  await app.goOnline();

  await api.put(`/campaigns/${campaign.id}`, {
    ...campaign,
    description: remoteText,
  });
  await clickButton(page, t('common.save'));
  await page.getByText(t('editor.conflict.title')).waitFor();
  await capture('editor-conflict');
  await clickButton(page, t('editor.keepEditing'));

  await api.delete(`/campaigns/${campaign.id}`);
  await app.goOffline();
  await app.goOnline();
  await page.getByText(t('editor.deleted.notice')).waitFor();
  await clickButton(page, t('common.save'));
  await capture('editor-deleted-elsewhere');
});
