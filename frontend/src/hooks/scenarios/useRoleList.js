import xor from 'lodash/xor';
import {useMemo, useState} from 'react';
import {
  EMPTY_ROLE_FILTER,
  filterRoleGroups,
  isRoleFilterActive,
} from '../../utilities/roles/roleFilter';
import {
  buildRoleRows,
  groupRolesByFaction,
} from '../../utilities/roles/roleGroups';
import {sortByTitle} from '../../utilities/sortRecords';
import usePreference from '../usePreference';
import useRecordsByField from '../useRecordsByField';
import useTrailingValue from '../useTrailingValue';
import useFactions from './useFactions';

/** Holds a scenario's grouped roles, their filter and the collapsed groups. */
const useRoleList = scenarioId => {
  const roles = useRecordsByField('roles', 'scenarioId', scenarioId);
  const factions = useFactions(scenarioId);
  const [filter, setFilter] = useState(EMPTY_ROLE_FILTER);
  const appliedFilter = useTrailingValue(filter);
  const isFiltered = isRoleFilterActive(appliedFilter);

  // Each new filter opens every group, and leaves the stored choice untouched.
  const storedCollapse = usePreference(`collapsedFactions:${scenarioId}`, []);
  const [filteredCollapsedIds, setFilteredCollapsedIds] = useState([]);
  const [collapsedIds, setCollapsedIds] = isFiltered
    ? [filteredCollapsedIds, setFilteredCollapsedIds]
    : storedCollapse;

  const groups = useMemo(
    () => groupRolesByFaction(sortByTitle(roles), factions),
    [roles, factions],
  );
  const visibleGroups = useMemo(
    () => (isFiltered ? filterRoleGroups(groups, appliedFilter) : groups),
    [groups, isFiltered, appliedFilter],
  );
  const rows = useMemo(
    () => buildRoleRows(visibleGroups, collapsedIds),
    [visibleGroups, collapsedIds],
  );
  const areAllCollapsed = visibleGroups.every(({id}) =>
    collapsedIds.includes(id),
  );

  return {
    groups,
    visibleGroups,
    rows,
    filter,
    isFiltered,
    areAllCollapsed,
    updateFilter: changes => {
      setFilter({...filter, ...changes});
      if (filteredCollapsedIds.length > 0) {
        setFilteredCollapsedIds([]);
      }
    },
    toggleGroup: groupId => setCollapsedIds(ids => xor(ids, [groupId])),
    toggleAllGroups: () =>
      setCollapsedIds(areAllCollapsed ? [] : groups.map(({id}) => id)),
  };
};

export default useRoleList;
