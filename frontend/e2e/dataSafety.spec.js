import {buildCampaign} from '../__tests__/support/recordBuilders';
import {expect, test} from './support/fixtures';
import {pressButton} from './support/pageActions';
import runDjangoShell from './support/runDjangoShell';
import {API_URL} from './support/servers';

const openEditor = async page => {
  await pressButton(page, /The Salt Road/);
  await pressButton(page, 'Edit');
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

  await pressButton(page, 'Save');

  await expect(page.getByText('Saved', {exact: true})).toBeVisible();
  expect(await api.listRecords('campaigns')).toMatchObject([
    {description: 'Mine'},
  ]);
});

test('a record that was deleted after a lost response to its POST can be saved as new', async ({
  api,
  page,
}) => {
  await pressButton(page, 'Create');
  await pressButton(page, 'New campaign');
  await page.getByLabel('Title').fill('Ashes');
  await page.route(
    `${API_URL}/campaigns`,
    async route => {
      const response = await route.fetch();
      const {id} = await response.json();
      await api.delete(`/campaigns/${id}`);
      await route.abort();
    },
    {times: 1},
  );

  await pressButton(page, 'Save');
  await pressButton(page, 'Save as new');

  await expect(page.getByText('Saved', {exact: true})).toBeVisible();
  expect(await api.listRecords('campaigns')).toMatchObject([
    {title: 'The Salt Road'},
    {title: 'Ashes'},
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

  await pressButton(page, 'Save');
  await pressButton(page, 'Overwrite with mine');

  await expect(page.getByText('Saved', {exact: true})).toBeVisible();
  expect(await api.listRecords('campaigns')).toMatchObject([
    {description: 'Mine'},
  ]);
});

test('Undo on the toast restores a deleted record', async ({page}) => {
  await pressButton(page, /The Salt Road/);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete');
  await expect(page.getByText('Delete “The Salt Road”?')).toBeVisible();
  await pressButton(page, 'Delete');

  await pressButton(page, 'Undo');

  await expect(page.getByRole('button', {name: /The Salt Road/})).toBeVisible();
});

test('Recently deleted restores a record', async ({api, page}) => {
  const [campaign] = await api.listRecords('campaigns');
  await api.delete(`/campaigns/${campaign.id}`);

  await pressButton(page, 'Settings');
  await pressButton(page, /Recently deleted/);
  await pressButton(page, 'Restore The Salt Road');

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

    await pressButton(page, 'Restore');

    await expect(page.getByText('1 entry restored')).toBeVisible();
    await expect(page.getByText('The Salt Road')).toBeVisible();
  });
}
