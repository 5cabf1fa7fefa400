import {
  forceCollide,
  forceLink,
  forceSimulation,
  forceX,
  forceY,
} from 'd3-force';
import clamp from 'lodash/clamp';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import sumBy from 'lodash/sumBy';
import {getBoundingBox, getDistance, getSpiralPoint} from './geometry';

/** The distance between adjacent nodes, in layout units. */
export const NODE_SPACING = 30;

const SPIRAL_SPACING = NODE_SPACING / 2;
const CLUSTER_PADDING = 14;
const CLUSTER_MARGIN = 12;
/** Leaves room for a label beside a cluster of one or two nodes. */
const MIN_OUTER_RADIUS = 46;
const ASPECT_RATIO = 0.72;
const PACKING_DENSITY = 0.66;
const CLUSTER_TICK_COUNT = 120;
const NODE_TICK_COUNT = 50;

const getInnerRadius = cluster =>
  SPIRAL_SPACING * Math.sqrt(cluster.nodeCount - 1);

const getOuterRadius = cluster =>
  Math.max(cluster.radius + CLUSTER_MARGIN, MIN_OUTER_RADIUS);

const createSimulation = (bodies, tickCount) =>
  forceSimulation(bodies)
    .alphaDecay(1 - 0.001 ** (1 / tickCount))
    .stop();

/** Packs one circle per cluster into a portrait rectangle. */
function* positionClusters(graph) {
  const clusters = graph.clusters.map(cluster => ({
    ...cluster,
    radius: getInnerRadius(cluster) + CLUSTER_PADDING,
  }));
  const area = sumBy(
    clusters,
    cluster => Math.PI * getOuterRadius(cluster) ** 2,
  );
  const halfWidth = Math.sqrt((area / PACKING_DENSITY) * ASPECT_RATIO) / 2;
  const simulation = createSimulation(clusters, CLUSTER_TICK_COUNT)
    .force('x', forceX().strength(0.02))
    .force('y', forceY().strength(0.08))
    .force('collide', forceCollide(getOuterRadius).iterations(4));

  for (let tick = 0; tick < CLUSTER_TICK_COUNT; tick += 1) {
    simulation.tick();
    for (const cluster of clusters) {
      const maxX = Math.max(0, halfWidth - getOuterRadius(cluster));
      cluster.x = clamp(cluster.x, -maxX, maxX);
    }
    yield;
  }
  return clusters;
}

const constrainToCluster = (node, cluster) => {
  const distance = getDistance(node, cluster);
  const maxDistance = getInnerRadius(cluster);
  if (distance > maxDistance) {
    node.x = cluster.x + ((node.x - cluster.x) * maxDistance) / distance;
    node.y = cluster.y + ((node.y - cluster.y) * maxDistance) / distance;
  }
};

/** Spreads the nodes inside their clusters, each drawn to its neighbours. */
function* positionNodes(graph, clusters) {
  const clustersById = keyBy(clusters, 'id');
  const membersByClusterId = groupBy(graph.nodes, 'clusterId');
  const nodes = graph.nodes.map(node => ({
    ...node,
    ...getSpiralPoint(
      clustersById[node.clusterId],
      membersByClusterId[node.clusterId].indexOf(node),
      SPIRAL_SPACING,
    ),
  }));
  // forceLink replaces the ids in each link with node objects, so it gets copies.
  const links = graph.edges.map(edge => ({...edge}));
  const simulation = createSimulation(nodes, NODE_TICK_COUNT)
    .force(
      'link',
      forceLink(links)
        .id(node => node.id)
        .distance(NODE_SPACING)
        .strength(0.05),
    )
    .force('collide', forceCollide(NODE_SPACING / 2).iterations(2));

  for (let tick = 0; tick < NODE_TICK_COUNT; tick += 1) {
    simulation.tick();
    nodes.forEach(node =>
      constrainToCluster(node, clustersById[node.clusterId]),
    );
    yield;
  }
  return nodes;
}

/**
 * Lays out a graph from buildGraph. The generator yields after every simulation
 * tick, so that the caller can spread the work over several frames, and returns
 * `{nodes, edges, clusters, bounds}`. d3-force seeds its own random source, so
 * the same graph always gets the same layout.
 */
export default function* computeLayout(graph) {
  const clusters = yield* positionClusters(graph);
  const nodes = yield* positionNodes(graph, clusters);
  return {
    nodes,
    edges: graph.edges,
    clusters,
    bounds: getBoundingBox(clusters),
  };
}
