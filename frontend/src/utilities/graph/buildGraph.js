import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';
import {buildConnections} from '../relationships/connections';

/** Above this role count, the graph shows one faction at a time. */
export const MAX_OVERVIEW_ROLE_COUNT = 150;
/** Bounds the duration of one layout tick, whatever the size of a faction. */
const MAX_NODE_COUNT = 250;
export const UNASSIGNED_CLUSTER_ID = 'unassigned';

const buildEdges = (roles, relationships) => {
  const roleIds = new Set(roles.map(role => role.id));
  const internalRelationships = relationships.filter(
    ({sourceRoleId, targetRoleId}) =>
      roleIds.has(sourceRoleId) && roleIds.has(targetRoleId),
  );
  return buildConnections(internalRelationships).map(connection => {
    const [source, target] = [connection.sourceId, connection.targetId].sort();
    return {source, target};
  });
};

/**
 * Builds the undirected graph of `roles`, with one cluster per main faction.
 * Nodes are sorted by descending degree and cut off at MAX_NODE_COUNT. The
 * result does not depend on the order of either argument.
 */
const buildGraph = (roles, relationships) => {
  const degrees = countBy(
    buildEdges(roles, relationships).flatMap(edge => [
      edge.source,
      edge.target,
    ]),
  );
  const nodes = orderBy(roles, [role => degrees[role.id] ?? 0, 'id'], ['desc'])
    .slice(0, MAX_NODE_COUNT)
    .map(role => ({
      id: role.id,
      name: role.name,
      clusterId: role.factionId ?? UNASSIGNED_CLUSTER_ID,
    }));
  const clusters = Object.entries(groupBy(nodes, 'clusterId')).map(
    ([id, members]) => ({id, nodeCount: members.length}),
  );
  return {
    nodes,
    edges: sortBy(buildEdges(nodes, relationships), ['source', 'target']),
    clusters: orderBy(clusters, ['nodeCount', 'id'], ['desc']),
  };
};

export default buildGraph;
