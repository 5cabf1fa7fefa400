import countBy from 'lodash/countBy';
import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';
import {buildConnections} from '../relationships/connections';
import {UNASSIGNED_GROUP_ID} from '../roles/roleGroups';

/** Above this role count, the graph shows one faction at a time. */
export const MAX_OVERVIEW_ROLE_COUNT = 150;

/** Bounds the duration of one layout tick, whatever the size of a faction. */
const MAX_NODE_COUNT = 250;

/** Returns the indexes of each connected pair of `roles`, the lower one first. */
const listIndexPairs = (roles, relationships) => {
  const indexById = new Map(roles.map((role, index) => [role.id, index]));
  const internalRelationships = relationships.filter(
    ({sourceRoleId, targetRoleId}) =>
      indexById.has(sourceRoleId) && indexById.has(targetRoleId),
  );
  return buildConnections(internalRelationships).map(({sourceId, targetId}) => {
    const indexes = [indexById.get(sourceId), indexById.get(targetId)];
    return [Math.min(...indexes), Math.max(...indexes)];
  });
};

const buildNodes = (roles, relationships) => {
  const degreeByIndex = countBy(listIndexPairs(roles, relationships).flat());
  const nodes = roles.map((role, index) => ({
    id: role.id,
    name: role.name,
    clusterId: role.factionId ?? UNASSIGNED_GROUP_ID,
    degree: degreeByIndex[index] ?? 0,
  }));
  return orderBy(nodes, ['degree', 'name', 'id'], ['desc']).slice(
    0,
    MAX_NODE_COUNT,
  );
};

/**
 * Builds the undirected graph of `roles`, with one cluster per main faction and
 * the best connected nodes first. Everything is ordered by degree and name, so
 * a scenario looks the same after a sync, an import or a duplication.
 */
const buildGraph = (roles, relationships) => {
  const nodes = buildNodes(roles, relationships);
  const edges = sortBy(listIndexPairs(nodes, relationships), [0, 1]).map(
    ([sourceIndex, targetIndex]) => ({
      source: nodes[sourceIndex].id,
      target: nodes[targetIndex].id,
    }),
  );
  const clusters = Object.entries(countBy(nodes, 'clusterId')).map(
    ([id, nodeCount]) => ({id, nodeCount}),
  );
  return {nodes, edges, clusters: orderBy(clusters, 'nodeCount', 'desc')};
};

export default buildGraph;
