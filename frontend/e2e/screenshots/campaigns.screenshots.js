import {
  buildAdventure,
  buildCampaign,
} from '../../__tests__/support/recordBuilders';
import holdAndDrag from '../support/holdAndDrag';
import {pressButton, pressRow} from '../support/pageActions';
import {expect, test} from '../support/screenshotFixtures';

test('campaign', async ({page, app, t, example, capture}) => {
  const oneShot = buildAdventure({title: 'A Court of Eels'});
  await app.open({...example, adventures: [...example.adventures, oneShot]});
  await pressRow(page, example.campaigns[0].title);
  await capture('campaign-detail');

  const {title} = example.adventures[0];
  await holdAndDrag(page, page.getByText(title, {exact: true}), 24);
  await capture('campaign-dragging');
  await page.mouse.up();

  await pressButton(page, t('campaigns.addExisting'));
  await page.getByRole('checkbox', {name: oneShot.title}).click();
  await capture('campaign-add-existing');
  await pressButton(page, t('common.closeSheet'));

  await pressButton(page, t('common.arrange', {title}));
  await capture('campaign-adventure-menu');
  await pressButton(page, t('common.closeSheet'));

  await pressButton(page, t('common.moreActions'));
  await pressButton(page, t('common.delete'));
  await expect(page.getByText(t('common.deleteMessage'))).toBeVisible();
  await capture('campaign-delete');
  await pressButton(page, t('common.cancel'));

  await pressButton(page, t('common.edit'));
  await capture('campaign-editor');
  await pressButton(page, t('common.close'));

  await app.goOffline();
  await capture('campaign-offline');
});

test('empty campaign and adventure', async ({
  page,
  app,
  t,
  example,
  capture,
}) => {
  const campaign = buildCampaign({title: example.campaigns[0].title});
  await app.open({campaigns: [campaign]});
  await pressRow(page, campaign.title);
  await capture('campaign-empty');

  await pressButton(page, t('campaigns.createAdventure'));
  await capture('adventure-editor-new');

  await page
    .getByLabel(t('adventures.fields.title'), {exact: true})
    .fill(example.adventures[0].title);
  await pressButton(page, t('common.save'));
  await pressRow(page, example.adventures[0].title);
  await capture('adventure-empty');
});
