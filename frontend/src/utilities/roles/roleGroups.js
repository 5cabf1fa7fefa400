import {getRoleFactionIds} from '../factionMembership';

export const UNASSIGNED_GROUP_ID = 'unassigned';

/**
 * Returns one `{id, faction, roles}` group per faction, in the order of
 * `factions`, and the Unassigned group last if it has roles. A role also
 * appears in the groups of its additional factions.
 */
export const groupRolesByFaction = (roles, factions) => {
  const groupById = new Map(
    factions.map(faction => [faction.id, {id: faction.id, faction, roles: []}]),
  );
  roles.forEach(role =>
    getRoleFactionIds(role).forEach(id => groupById.get(id)?.roles.push(role)),
  );
  const groups = [...groupById.values()];
  const unassignedRoles = roles.filter(role => !groupById.has(role.factionId));
  return unassignedRoles.length === 0
    ? groups
    : [
        ...groups,
        {id: UNASSIGNED_GROUP_ID, faction: null, roles: unassignedRoles},
      ];
};

const buildMemberRows = group =>
  group.roles.length === 0
    ? [{id: `${group.id}:empty`, type: 'empty', group, isLast: true}]
    : group.roles.map((role, index) => ({
        id: `${group.id}:${role.id}`,
        type: 'role',
        group,
        role,
        isLast: index === group.roles.length - 1,
      }));

/** Flattens `groups` into the 'header', 'role' and 'empty' rows of a list. */
export const buildRoleRows = (groups, collapsedGroupIds) =>
  groups.flatMap(group => {
    const isCollapsed = collapsedGroupIds.includes(group.id);
    const header = {
      id: group.id,
      type: 'header',
      group,
      isCollapsed,
      isLast: isCollapsed,
    };
    return isCollapsed ? [header] : [header, ...buildMemberRows(group)];
  });
