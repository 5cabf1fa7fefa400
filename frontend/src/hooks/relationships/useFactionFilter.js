import uniq from 'lodash/uniq';
import xor from 'lodash/xor';
import {useMemo} from 'react';
import {groupRolesByFaction} from '../../utilities/roles/roleGroups';
import useFactions from '../scenarios/useFactions';

/**
 * Filters `roles` by the factions in `requestedIds`, or by exactly one faction
 * with `isSingleChoice`. `groups` lists the role groups that have members.
 */
const useFactionFilter = ({
  scenarioId,
  roles,
  isSingleChoice,
  requestedIds,
  onChange,
}) => {
  const factions = useFactions(scenarioId);

  const groups = useMemo(
    () =>
      groupRolesByFaction(roles, factions).filter(
        group => group.roles.length > 0,
      ),
    [roles, factions],
  );
  const selectedGroups = useMemo(() => {
    const requestedGroups = groups.filter(({id}) => requestedIds.includes(id));
    return isSingleChoice ? [requestedGroups[0] ?? groups[0]] : requestedGroups;
  }, [groups, requestedIds, isSingleChoice]);
  const filteredRoles = useMemo(
    () =>
      selectedGroups.length === 0
        ? roles
        : uniq(selectedGroups.flatMap(group => group.roles)),
    [roles, selectedGroups],
  );

  const selectedIds = selectedGroups.map(group => group.id);
  const toggleGroup = id =>
    onChange(isSingleChoice ? [id] : xor(selectedIds, [id]));

  return {groups, selectedIds, isSingleChoice, filteredRoles, toggleGroup};
};

export default useFactionFilter;
