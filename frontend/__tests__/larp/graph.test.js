import times from 'lodash/times';
import buildGraph from '../../src/utilities/graph/buildGraph';
import computeLayout from '../../src/utilities/graph/computeLayout';
import {
  containsBox,
  createBox,
  getDistance,
  intersectsBox,
} from '../../src/utilities/graph/geometry';
import placeNeighbours from '../../src/utilities/graph/placeNeighbours';
import placeOverviewLabels from '../../src/utilities/graph/placeOverviewLabels';
import projectLayout from '../../src/utilities/graph/projectLayout';
import {
  buildNpcRelationship,
  buildRelationship,
  buildRole,
} from './recordBuilders';

// d3-force schedules one frame even for a simulation that is stopped immediately.
jest.useFakeTimers();

const CANVAS_SIZE = {width: 358, height: 500};
const ROLES = times(40, index =>
  buildRole(`role-${index}`, {factionId: `faction-${index % 4}`}),
);
const RELATIONSHIPS = times(33, index =>
  buildRelationship(`role-${index}`, `role-${index + 7}`),
);

const runLayout = (roles = ROLES, relationships = RELATIONSHIPS) => {
  const ticks = computeLayout(buildGraph(roles, relationships));
  let step = ticks.next();
  while (!step.done) {
    step = ticks.next();
  }
  return step.value;
};

const projectAtScale = scale =>
  projectLayout(runLayout(), CANVAS_SIZE, {x: 0, y: 0, scale});

const findPairs = (items, predicate) =>
  items.flatMap((first, index) =>
    items
      .slice(index + 1)
      .filter(second => predicate(first, second))
      .map(second => [first.id, second.id]),
  );

const findOverlappingLabels = labels =>
  findPairs(labels, (first, second) => intersectsBox(first.box, second.box));

describe('buildGraph', () => {
  it('has one edge per pair of roles and none to an NPC', () => {
    const graph = buildGraph(
      [buildRole('edda'), buildRole('oren')],
      [
        buildRelationship('oren', 'edda'),
        buildRelationship('edda', 'oren'),
        buildNpcRelationship('edda', 'ferryman'),
      ],
    );

    expect(graph.edges).toEqual([{source: 'edda', target: 'oren'}]);
  });

  it('clusters the roles without a faction', () => {
    expect(buildGraph([buildRole('pedlar')], []).clusters).toEqual([
      {id: 'unassigned', nodeCount: 1},
    ]);
  });

  it('keeps the 250 best connected of 2,000 roles', () => {
    const roles = times(2000, index => buildRole(`role-${index}`));

    const {nodes} = buildGraph(roles, [
      buildRelationship('role-998', 'role-999'),
    ]);

    expect(nodes).toHaveLength(250);
    expect(nodes.slice(0, 2)).toMatchObject([
      {id: 'role-998'},
      {id: 'role-999'},
    ]);
  });
});

describe('computeLayout', () => {
  it('gives the same layout for records in any order', () => {
    expect(
      runLayout([...ROLES].reverse(), [...RELATIONSHIPS].reverse()),
    ).toEqual(runLayout());
  });

  it('keeps the clusters apart', () => {
    const overlappingPairs = findPairs(
      runLayout().clusters,
      (first, second) =>
        getDistance(first, second) < first.radius + second.radius,
    );

    expect(overlappingPairs).toEqual([]);
  });

  it('keeps every node inside the cluster of its faction', () => {
    const {nodes, clusters} = runLayout();

    const memberCounts = clusters.map(
      cluster =>
        nodes.filter(
          node =>
            node.clusterId === cluster.id &&
            getDistance(node, cluster) < cluster.radius,
        ).length,
    );

    expect(memberCounts).toEqual([10, 10, 10, 10]);
  });
});

describe('projectLayout', () => {
  it('fits every node into the canvas at scale 1', () => {
    const {nodes, visibleBox} = projectAtScale(1);

    expect(
      nodes.filter(node =>
        containsBox(visibleBox, createBox(node, node.radius * 2)),
      ),
    ).toHaveLength(40);
  });
});

describe('labels', () => {
  const npcs = times(15, index => ({
    id: `npc-${index}`,
    name: `Ferryman ${index}`,
  }));

  it('names roles without overlap after zooming in', () => {
    const {clusterLabels, nodeLabels} = placeOverviewLabels(
      projectAtScale(2),
      clusterId => clusterId,
    );

    expect(nodeLabels).not.toHaveLength(0);
    expect(findOverlappingLabels([...clusterLabels, ...nodeLabels])).toEqual(
      [],
    );
  });

  it('names a focused role and its 15 NPCs without overlap', () => {
    const {labels} = placeNeighbours(projectAtScale(1), 'role-0', npcs);

    expect(labels).toHaveLength(16);
    expect(findOverlappingLabels(labels)).toEqual([]);
  });
});
