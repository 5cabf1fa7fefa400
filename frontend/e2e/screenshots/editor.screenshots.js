import {pressButton, pressRow, selectTab} from '../support/pageActions';
import {stallRequests} from '../support/requestFaults';
import {test} from '../support/screenshotFixtures';

test('editor states', async ({api, app, capture, example, page, t}) => {
  const [localText, remoteText] = example.adventures.map(
    adventure => adventure.summary,
  );
  await app.open();
  const [campaign] = await api.listRecords('campaigns');
  await pressRow(page, campaign.title);
  await pressButton(page, t('common.edit'));
  await page.getByLabel(t('campaigns.fields.description')).fill(localText);

  await pressButton(page, t('common.close'));
  await capture('editor-discard-question');
  await pressRow(page, t('editor.discard.keepForLater'));
  await pressButton(page, t('common.edit'));
  await capture('editor-restored');

  await app.goOffline();
  await capture('editor-offline');
  await app.goOnline();

  await api.put(`/campaigns/${campaign.id}`, {
    ...campaign,
    description: remoteText,
  });
  await pressButton(page, t('common.save'));
  await page.getByText(t('editor.conflict.title')).waitFor();
  await capture('editor-conflict');
  await pressButton(page, t('editor.keepEditing'));

  await api.delete(`/campaigns/${campaign.id}`);
  await app.goOffline();
  await app.goOnline();
  await page.getByText(t('editor.deleted.notice')).waitFor();
  await pressButton(page, t('common.save'));
  await capture('editor-deleted-elsewhere');
});

test('editor states of a new role', async ({
  api,
  app,
  capture,
  example,
  page,
  t,
}) => {
  const [{brief, name}] = example.roles;
  await app.open();
  const [scenario] = await api.listRecords('scenarios');
  await selectTab(page, t('home.tabs.scenarios'));
  await pressRow(page, scenario.title);
  await pressButton(page, t('roles.addToCast'));
  await pressButton(page, t('roles.new'));
  await page.getByLabel(t('roles.fields.name'), {exact: true}).fill(name);

  await api.delete(`/scenarios/${scenario.id}`);
  await app.goOffline();
  await app.goOnline();
  await page.getByText(t('editor.deleted.parentNotice')).waitFor();
  await capture('editor-parent-deleted');
  await api.post(`/trash/${scenario.id}/restore`);
  await app.goOffline();
  await app.goOnline();

  await stallRequests(page, '/roles');
  await pressButton(page, t('common.save'));
  await capture('editor-saving');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('roles.addToCast'));
  await pressButton(page, t('roles.new'));

  await page.evaluate(() => {
    window.IDBObjectStore.prototype.put = () => {
      throw new Error('QuotaExceededError');
    };
  });
  await page.getByLabel(t('roles.fields.brief'), {exact: true}).fill(brief);
  await page.getByText(t('editor.storageFull')).waitFor();
  await capture('editor-storage-full');
});
