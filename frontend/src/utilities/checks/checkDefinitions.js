import {getRoleFactionIds} from '../factionMembership';
import hasText from '../hasText';
import {buildConnections} from '../relationships/connections';

/**
 * @typedef {object} Finding
 * @property {object} record The scenario, role, plot or faction to fix.
 * @property {string} [otherRoleId] The role that `record` is told nothing about.
 */

const findRecordsOutside = (records, ids) => {
  const idSet = new Set(ids);
  return records
    .filter(record => !idSet.has(record.id))
    .map(record => ({record}));
};

const listRoleRelationships = relationships =>
  relationships.filter(relationship => relationship.targetRoleId);

const defineRoleFieldCheck = (id, fieldName) => ({
  id,
  entityType: 'roles',
  isApplicable: ({roles}) => roles.some(role => hasText(role[fieldName])),
  listFindings: ({roles}) =>
    roles.filter(role => !hasText(role[fieldName])).map(record => ({record})),
});

const findUnrelatedRoles = ({roles, relationships}) =>
  findRecordsOutside(
    roles,
    listRoleRelationships(relationships).flatMap(
      ({sourceRoleId, targetRoleId}) => [sourceRoleId, targetRoleId],
    ),
  );

const findOneSidedRelationships = ({rolesById, relationships}) =>
  buildConnections(
    listRoleRelationships(relationships).filter(({playerText}) =>
      hasText(playerText),
    ),
  )
    .filter(connection => !connection.incoming)
    .map(connection => ({
      record: rolesById.get(connection.targetId),
      otherRoleId: connection.sourceId,
    }));

const listPopulatedFactions = ({factions, roles}) => {
  const factionIds = new Set(roles.flatMap(getRoleFactionIds));
  return factions.filter(faction => factionIds.has(faction.id));
};

const findIsolatedFactions = content => {
  const getFactionIds = roleId =>
    getRoleFactionIds(content.rolesById.get(roleId));
  const connectedFactionIds = new Set();
  for (const relationship of listRoleRelationships(content.relationships)) {
    for (const sourceFactionId of getFactionIds(relationship.sourceRoleId)) {
      for (const targetFactionId of getFactionIds(relationship.targetRoleId)) {
        if (sourceFactionId !== targetFactionId) {
          connectedFactionIds.add(sourceFactionId).add(targetFactionId);
        }
      }
    }
  }
  return findRecordsOutside(
    listPopulatedFactions(content),
    connectedFactionIds,
  );
};

/**
 * The checks in display order. `isApplicable` is false for a feature that the
 * scenario does not use at all; `listFindings` returns Finding objects whose
 * records are of `entityType`.
 */
const CHECK_DEFINITIONS = [
  {
    id: 'playerCount',
    entityType: 'scenarios',
    isApplicable: ({scenario}) => scenario.playerCount > 0,
    listFindings: ({scenario, roles}) =>
      roles.length === scenario.playerCount ? [] : [{record: scenario}],
  },
  {
    id: 'roleWithoutRelationship',
    entityType: 'roles',
    isApplicable: ({relationships}) => relationships.length > 0,
    listFindings: findUnrelatedRoles,
  },
  defineRoleFieldCheck('roleWithoutGoals', 'goals'),
  {
    id: 'roleWithoutPlot',
    entityType: 'roles',
    isApplicable: ({plots}) => plots.length > 0,
    listFindings: ({roles, plotParts}) =>
      findRecordsOutside(
        roles,
        plotParts.map(plotPart => plotPart.roleId),
      ),
  },
  {
    id: 'oneSidedRelationship',
    entityType: 'roles',
    isApplicable: ({relationships}) => relationships.length > 0,
    listFindings: findOneSidedRelationships,
  },
  defineRoleFieldCheck('roleWithoutPlayerText', 'playerText'),
  {
    id: 'roleWithoutFaction',
    entityType: 'roles',
    isApplicable: ({factions}) => factions.length > 0,
    listFindings: ({roles}) =>
      roles
        .filter(role => getRoleFactionIds(role).length === 0)
        .map(record => ({record})),
  },
  defineRoleFieldCheck('roleWithoutPlayer', 'playerName'),
  {
    id: 'plotWithoutRole',
    entityType: 'plots',
    isApplicable: ({plots}) => plots.length > 0,
    listFindings: ({plots, plotParts}) =>
      findRecordsOutside(
        plots,
        plotParts.map(plotPart => plotPart.plotId),
      ),
  },
  {
    id: 'emptyFaction',
    entityType: 'factions',
    isApplicable: ({factions}) => factions.length > 0,
    listFindings: ({factions, roles}) =>
      findRecordsOutside(factions, roles.flatMap(getRoleFactionIds)),
  },
  {
    id: 'isolatedFaction',
    entityType: 'factions',
    isApplicable: content =>
      content.relationships.length > 0 &&
      listPopulatedFactions(content).length > 1,
    listFindings: findIsolatedFactions,
  },
];

export default CHECK_DEFINITIONS;
