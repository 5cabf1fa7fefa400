import AdventureDetailScreen from '../screens/adventures/AdventureDetailScreen';
import AdventureEditorScreen from '../screens/adventures/AdventureEditorScreen';
import RunModeScreen from '../screens/adventures/RunModeScreen';
import CampaignDetailScreen from '../screens/campaigns/CampaignDetailScreen';
import CampaignEditorScreen from '../screens/campaigns/CampaignEditorScreen';

export default {
  CampaignDetail: {component: CampaignDetailScreen},
  CampaignEditor: {component: CampaignEditorScreen},
  AdventureDetail: {component: AdventureDetailScreen},
  AdventureEditor: {component: AdventureEditorScreen},
  // A swipe across the screen changes the scene, so only the edge swipes back.
  RunMode: {
    component: RunModeScreen,
    options: {fullScreenGestureEnabled: false},
  },
};
