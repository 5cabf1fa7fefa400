import {expect, test} from '../support/contractFixtures';

const ONE_SHOT = {campaignId: null, kind: 'oneshot'};

const createCampaignWithAdventure = async api => {
  const adventure = await api.post('/adventures', {title: 'The Silent Bell'});
  return api.post('/campaigns', {
    title: 'The Salt Road',
    adventureOrder: [adventure.id],
  });
};

test('adventureOrder makes an adventure a campaign part', async ({api}) => {
  const campaign = await createCampaignWithAdventure(api);

  expect(await api.listRecords('adventures')).toMatchObject([
    {campaignId: campaign.id, kind: 'campaignPart'},
  ]);
});

test('campaignId appends an adventure to adventureOrder', async ({api}) => {
  const campaign = await createCampaignWithAdventure(api);

  const adventure = await api.post('/adventures', {
    title: 'Low Water',
    campaignId: campaign.id,
  });

  expect(await api.get(`/campaigns/${campaign.id}`)).toMatchObject({
    adventureOrder: [...campaign.adventureOrder, adventure.id],
  });
});

test('an adventure that is removed from adventureOrder becomes a one-shot', async ({
  api,
}) => {
  const campaign = await createCampaignWithAdventure(api);

  await api.put(`/campaigns/${campaign.id}`, {...campaign, adventureOrder: []});

  expect(await api.listRecords('adventures')).toMatchObject([ONE_SHOT]);
});

test('an adventure that joins another campaign leaves its previous one', async ({
  api,
}) => {
  const {id, adventureOrder} = await createCampaignWithAdventure(api);

  await api.post('/campaigns', {title: 'The Drowned Crown', adventureOrder});

  expect(await api.get(`/campaigns/${id}`)).toMatchObject({adventureOrder: []});
});

test('deleting a campaign turns its adventures into one-shots', async ({
  api,
}) => {
  const campaign = await createCampaignWithAdventure(api);

  await api.delete(`/campaigns/${campaign.id}`);

  expect(await api.listRecords('adventures')).toMatchObject([ONE_SHOT]);
});

test('deleteAdventures=true deletes the adventures with their campaign', async ({
  api,
}) => {
  const campaign = await createCampaignWithAdventure(api);

  await api.delete(`/campaigns/${campaign.id}?deleteAdventures=true`);

  expect(await api.listRecords('adventures')).toEqual([]);
});
