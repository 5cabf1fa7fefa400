import hasText from '../hasText';
import filterByTitle from '../filterByTitle';
import filterRecords from '../search/filterRecords';

export const EMPTY_ROLE_FILTER = {query: '', groupIds: [], conditionNames: []};

const CONDITIONS = {
  cast: role => hasText(role.playerName),
  notCast: role => !hasText(role.playerName),
  hasSecrets: role => hasText(role.secrets),
  noPlayerText: role => !hasText(role.playerText),
};

export const ROLE_CONDITION_NAMES = Object.keys(CONDITIONS);

export const countFilterOptions = ({groupIds, conditionNames}) =>
  groupIds.length + conditionNames.length;

export const isRoleFilterActive = filter =>
  hasText(filter.query) || countFilterOptions(filter) > 0;

/**
 * Roles mention each other in their texts, so a query that matches the name of
 * a role or player finds only those roles. Any other query searches all text.
 */
const findRoles = (roles, query) => {
  const namedRoles = filterByTitle(
    roles,
    query,
    role => `${role.name} ${role.playerName}`,
  );
  return namedRoles.length > 0
    ? namedRoles
    : filterRecords('roles', roles, query);
};

/** Keeps the roles that match `filter`, and the groups that still have any. */
export const filterRoleGroups = (groups, {query, groupIds, conditionNames}) => {
  const selectedGroups = groups.filter(
    group => groupIds.length === 0 || groupIds.includes(group.id),
  );
  const candidateRoles = selectedGroups
    .flatMap(group => group.roles)
    .filter(role => conditionNames.every(name => CONDITIONS[name](role)));
  const matchingRoles = new Set(findRoles(candidateRoles, query));
  return selectedGroups
    .map(group => ({
      ...group,
      roles: group.roles.filter(role => matchingRoles.has(role)),
    }))
    .filter(group => group.roles.length > 0);
};
