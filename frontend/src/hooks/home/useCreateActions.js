import {useNavigation} from '@react-navigation/native';
import mapValues from 'lodash/mapValues';
import {useTranslation} from 'react-i18next';
import {recordIcons} from '../../styles/tokens/icons';

const EDITOR_ROUTES = {
  campaigns: ['CampaignEditor', {}],
  adventures: ['AdventureEditor', {}],
  scenarios: ['ScenarioEditor', {}],
  npc: ['LibraryItemEditor', {type: 'npc'}],
  location: ['LibraryItemEditor', {type: 'location'}],
  readAloud: ['LibraryItemEditor', {type: 'readAloud'}],
  handout: ['LibraryItemEditor', {type: 'handout'}],
};

/** Returns `{label, icon, onPress}` for each kind of record that Home creates. */
const useCreateActions = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return mapValues(EDITOR_ROUTES, (route, recordKind) => ({
    label: t(`home.new.${recordKind}`),
    icon: recordIcons[recordKind],
    onPress: () => navigation.navigate(...route),
  }));
};

export default useCreateActions;
