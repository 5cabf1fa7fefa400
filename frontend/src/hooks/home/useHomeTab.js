import {useSelector} from 'react-redux';
import {selectRecordList} from '../../store/recordSelectors';
import usePreference from '../usePreference';

export const HOME_TABS = [
  'campaigns',
  'adventures',
  'scenarios',
  'libraryItems',
];

const selectDefaultTab = state =>
  HOME_TABS.find(
    entityType => selectRecordList(state, entityType).length > 0,
  ) ?? HOME_TABS[0];

/**
 * Returns the entity type that Home lists, and its setter. Until the user
 * selects a tab, it is the first type that has records.
 */
const useHomeTab = () => {
  const defaultTab = useSelector(selectDefaultTab);
  const [selectedTab, setSelectedTab] = usePreference('homeTab', null);
  return [selectedTab ?? defaultTab, setSelectedTab];
};

export default useHomeTab;
