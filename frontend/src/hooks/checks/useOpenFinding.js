import {useNavigation} from '@react-navigation/native';
import useIsOffline from '../useIsOffline';
import useOpenRecord from '../useOpenRecord';

const getRoleEditorRoute = (role, focusedFieldName) => [
  'RoleEditor',
  {scenarioId: role.scenarioId, roleId: role.id, focusedFieldName},
];

/** The findings of the other checks are fixed on the detail screen of their record. */
const ROUTE_BUILDERS = {
  roleWithoutFaction: ({record}) => getRoleEditorRoute(record),
  roleWithoutGoals: ({record}) => getRoleEditorRoute(record, 'goals'),
  roleWithoutPlayer: ({record}) => getRoleEditorRoute(record, 'playerName'),
  roleWithoutPlayerText: ({record}) => getRoleEditorRoute(record, 'playerText'),
  oneSidedRelationship: ({record, otherRoleId}) => [
    'RelationshipEditor',
    {sourceId: record.id, targetId: otherRoleId, isNpc: false},
  ],
  isolatedFaction: ({record}) => [
    'ScenarioDetail',
    {scenarioId: record.scenarioId, tab: 'relations'},
  ],
};

/**
 * Returns `openFinding(check, finding)`, which opens the screen that fixes the
 * finding. Offline, where nothing can be edited, it opens the finding's record.
 */
const useOpenFinding = () => {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const openRecord = useOpenRecord();

  return (check, finding) =>
    check.id in ROUTE_BUILDERS && !isOffline
      ? navigation.push(...ROUTE_BUILDERS[check.id](finding))
      : openRecord(check.entityType, finding.record);
};

export default useOpenFinding;
