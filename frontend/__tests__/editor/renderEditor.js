import {buildCampaign} from '../support/recordBuilders';
import renderApp from '../support/renderApp';
import {enterText} from '../support/userActions';

export const campaign = buildCampaign({
  title: 'The Salt Road',
  description: 'Original',
});

export const routes = [
  {name: 'CampaignEditor', params: {campaignId: campaign.id}},
];

/** Opens the campaign editor, the smallest one, with the unsaved description "Mine". */
const renderEditor = async () => {
  const app = await renderApp({records: {campaigns: [campaign]}, routes});
  await enterText('Description', 'Mine');
  return app;
};

export default renderEditor;
