import {screen} from '@testing-library/react-native';
import {buildCampaign} from '../support/recordBuilders';
import renderApp from '../support/renderApp';

it.each([
  [40, 28],
  [41, 20],
])(
  'sets a title of %i characters in font size %i',
  async (length, fontSize) => {
    const campaign = buildCampaign({title: 'a'.repeat(length)});

    await renderApp({
      records: {campaigns: [campaign]},
      routes: [{name: 'CampaignDetail', params: {campaignId: campaign.id}}],
    });

    expect(screen.getByRole('heading', {name: campaign.title})).toHaveStyle({
      fontSize,
    });
  },
);
