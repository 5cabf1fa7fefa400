import {buildCampaign} from '../__tests__/support/recordBuilders';
import {expect, test} from './support/fixtures';
import runDjangoShell from './support/runDjangoShell';
import {API_URL} from './support/servers';
import {clickButton} from './support/settingsActions';

const openEditor = async page => {
  await clickButton(page, /The Salt Road/);
  await clickButton(page, 'Edit');
};

const editDescription = async page => {
  await openEditor(page);
  await page.getByLabel('Description').fill('Mine');
};

test.beforeEach(({app}) =>
  app.open({campaigns: [buildCampaign({title: 'The Salt Road'})]}),
);

test('a lost response to a save shows no conflict', async ({api, page}) => {
  await editDescription(page);
  await page.route(
    `${API_URL}/campaigns/*`,
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );

  await clickButton(page, 'Save');

  await expect(page.getByText('Saved', {exact: true})).toBeVisible();
  expect(await api.listRecords('campaigns')).toMatchObject([
    {description: 'Mine'},
  ]);
});

test('an edit from a second device is overwritten after confirmation', async ({
  api,
  page,
}) => {
  await editDescription(page);
  const [campaign] = await api.listRecords('campaigns');
  await api.put(`/campaigns/${campaign.id}`, {
    ...campaign,
    description: 'Theirs',
  });

  await clickButton(page, 'Save');
  await clickButton(page, 'Overwrite with mine');

  await expect(page.getByText('Saved', {exact: true})).toBeVisible();
  expect(await api.listRecords('campaigns')).toMatchObject([
    {description: 'Mine'},
  ]);
});

test('Undo on the toast restores a deleted record', async ({page}) => {
  await clickButton(page, /The Salt Road/);
  await clickButton(page, 'More actions');
  await clickButton(page, 'Delete');
  await expect(page.getByText('Delete “The Salt Road”?')).toBeVisible();
  await clickButton(page, 'Delete');

  await clickButton(page, 'Undo');

  await expect(page.getByRole('button', {name: /The Salt Road/})).toBeVisible();
});

test('Recently deleted restores a record', async ({api, page}) => {
  const [campaign] = await api.listRecords('campaigns');
  await api.delete(`/campaigns/${campaign.id}`);

  await clickButton(page, 'Settings');
  await clickButton(page, /Recently deleted/);
  await clickButton(page, 'Restore The Salt Road');

  await expect(page.getByText('Nothing deleted lately')).toBeVisible();
  expect(await api.listRecords('campaigns')).toMatchObject([{id: campaign.id}]);
});

const SERVER_LOSSES = {
  'an emptied database': profileId =>
    `Profile.objects.filter(id="${profileId}").delete()`,
  'a database restored from an older backup': profileId => `
Campaign._base_manager.filter(owner_id="${profileId}").delete()
Profile.objects.filter(id="${profileId}").update(revision=0)`,
};

for (const [description, getShellCode] of Object.entries(SERVER_LOSSES)) {
  test(`the backup file repairs ${description}`, async ({api, app, page}) => {
    await expect(page.getByText('The Salt Road')).toBeVisible();
    await runDjangoShell(getShellCode(api.profileId));
    await app.restart();

    await clickButton(page, 'Restore');

    await expect(page.getByText('1 entry restored')).toBeVisible();
    await expect(page.getByText('The Salt Road')).toBeVisible();
  });
}
