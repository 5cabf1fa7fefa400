import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EMPTY_ITEM_FILTER} from '../../hooks/library/useItemFilter';
import useRoleList from '../../hooks/scenarios/useRoleList';
import layout from '../../styles/base/layout';
import Screen from '../common/screen/Screen';
import ScreenHeader from '../common/screen/ScreenHeader';
import SearchButton from '../common/screen/SearchButton';
import SegmentedControl from '../common/SegmentedControl';
import ScenarioLibraryTab from '../library/ScenarioLibraryTab';
import PlotsTab from '../plots/PlotsTab';
import RelationsTab from '../relationships/RelationsTab';
import ScheduleTab from '../schedule/ScheduleTab';
import ScenarioOverview from './ScenarioOverview';

const TABS = ['roles', 'plots', 'relations', 'schedule', 'library'];
const EMPTY_RELATIONS_FILTER = {factionIds: [], query: '', focusedRoleId: null};

/** Only the Roles tab has the cover; the others need the height. */
const ScenarioTabs = ({scenario, activeTab, focusedEntryId, onChangeTab}) => {
  const {t} = useTranslation();
  const scenarioId = scenario.id;
  // Held here, so that the filters survive a tab change.
  const roleList = useRoleList(scenarioId);
  const [plotQuery, setPlotQuery] = useState('');
  const [relationsFilter, setRelationsFilter] = useState(
    EMPTY_RELATIONS_FILTER,
  );
  const [itemFilter, setItemFilter] = useState(EMPTY_ITEM_FILTER);
  const tabBar = (
    <SegmentedControl
      options={TABS.map(tab => ({
        value: tab,
        label: t(`scenarios.tabs.${tab}`),
      }))}
      value={activeTab}
      onChange={onChangeTab}
    />
  );

  if (activeTab === 'roles') {
    return (
      <ScenarioOverview
        scenario={scenario}
        roleList={roleList}
        tabBar={tabBar}
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader title={scenario.title}>
        <SearchButton />
      </ScreenHeader>
      <View style={layout.toolbar}>{tabBar}</View>
      {activeTab === 'plots' && (
        <PlotsTab
          scenarioId={scenarioId}
          query={plotQuery}
          onQueryChange={setPlotQuery}
        />
      )}
      {activeTab === 'relations' && (
        <RelationsTab
          scenarioId={scenarioId}
          filter={relationsFilter}
          onFilterChange={setRelationsFilter}
        />
      )}
      {activeTab === 'schedule' && (
        <ScheduleTab scenarioId={scenarioId} focusedEntryId={focusedEntryId} />
      )}
      {activeTab === 'library' && (
        <ScenarioLibraryTab
          scenarioId={scenarioId}
          filter={itemFilter}
          onFilterChange={setItemFilter}
        />
      )}
    </Screen>
  );
};

export default ScenarioTabs;
