import {useNavigation} from '@react-navigation/native';
import mapValues from 'lodash/mapValues';
import {useTranslation} from 'react-i18next';
import {recordIcons} from '../../styles/tokens/icons';
import useHomeTab from './useHomeTab';

const defineItemEditor = type => ({
  tab: 'libraryItems',
  route: ['LibraryItemEditor', {type}],
});

const EDITORS = {
  campaigns: {tab: 'campaigns', route: ['CampaignEditor', {}]},
  adventures: {tab: 'adventures', route: ['AdventureEditor', {}]},
  scenarios: {tab: 'scenarios', route: ['ScenarioEditor', {}]},
  npc: defineItemEditor('npc'),
  location: defineItemEditor('location'),
  readAloud: defineItemEditor('readAloud'),
  handout: defineItemEditor('handout'),
};

/**
 * Returns `{label, icon, onPress}` for each kind of record that Home creates.
 * `onPress` also selects the tab that will list the new record.
 */
const useCreateActions = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [, setHomeTab] = useHomeTab();

  return mapValues(EDITORS, ({tab, route}, recordKind) => ({
    label: t(`home.new.${recordKind}`),
    icon: recordIcons[recordKind],
    onPress: () => {
      navigation.navigate(...route);
      setHomeTab(tab);
    },
  }));
};

export default useCreateActions;
