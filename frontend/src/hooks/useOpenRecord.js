import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

const ROUTE_BUILDERS = {
  campaigns: ({id}) => ['CampaignDetail', {campaignId: id}],
  adventures: ({id}) => ['AdventureDetail', {adventureId: id}],
  scenarios: ({id}) => ['ScenarioDetail', {scenarioId: id}],
  factions: ({id}) => ['FactionDetail', {factionId: id}],
  roles: ({id}) => ['RoleDetail', {roleId: id}],
  libraryItems: ({id, type}) => [
    type === 'readAloud' ? 'AtTheTable' : 'LibraryItemDetail',
    {itemId: id},
  ],
  relationships: ({sourceRoleId}) => ['RoleDetail', {roleId: sourceRoleId}],
  plots: ({id}) => ['PlotDetail', {plotId: id}],
  plotParts: ({plotId}) => ['PlotDetail', {plotId}],
  scheduleEntries: ({id, scenarioId}) => [
    'ScenarioDetail',
    {scenarioId, tab: 'schedule', focusedEntryId: id},
  ],
};

/** Returns `openRecord(entityType, record)`, which pushes the record's screen. */
const useOpenRecord = () => {
  const navigation = useNavigation();
  return useCallback(
    (entityType, record) =>
      navigation.push(...ROUTE_BUILDERS[entityType](record)),
    [navigation],
  );
};

export default useOpenRecord;
