import partition from 'lodash/partition';
import createLabelPlacer from './createLabelPlacer';
import {getSpiralPoint} from './geometry';

const FOCUSED_RADIUS = 12;
const NEIGHBOUR_RADIUS = 7;
const EXTERNAL_CLEARANCE = 16;
const SPIRAL_SPACING = 20;
const FIRST_SPIRAL_INDEX = 20;
const LAST_SPIRAL_INDEX = 400;

/** Positions `neighbours` on the free points of a spiral around `center`. */
const placeExternalNeighbours = (neighbours, center, labelPlacer) => {
  const nodes = [];
  const labels = [];
  for (
    let index = FIRST_SPIRAL_INDEX;
    index <= LAST_SPIRAL_INDEX && nodes.length < neighbours.length;
    index += 1
  ) {
    const point = getSpiralPoint(center, index, SPIRAL_SPACING);
    const node = {
      ...neighbours[nodes.length],
      ...point,
      radius: NEIGHBOUR_RADIUS,
    };
    const label =
      labelPlacer.isCircleFree({...point, radius: EXTERNAL_CLEARANCE}) &&
      labelPlacer.placeLabel(node);
    if (label) {
      labelPlacer.reserveCircles([node]);
      nodes.push(node);
      labels.push(label);
    }
  }
  return {nodes, labels};
};

/**
 * Positions and labels the node `focusedId` and its neighbours. A visible
 * neighbour keeps its position. An external one (an NPC, or a role that is
 * filtered out or outside the canvas) gets a free position nearby, and is
 * omitted when none is left.
 */
const placeNeighbours = (projection, focusedId, neighbours) => {
  const {nodesById, visibleBox} = projection;
  const labelPlacer = createLabelPlacer(visibleBox);
  const center = {...nodesById[focusedId], radius: FOCUSED_RADIUS};
  const [internalNeighbours, externalNeighbours] = partition(
    neighbours,
    ({id}) => id in nodesById && labelPlacer.isCircleVisible(nodesById[id]),
  );
  const internalNodes = internalNeighbours.map(neighbour => {
    const node = nodesById[neighbour.id];
    return {
      ...neighbour,
      ...node,
      radius: Math.max(node.radius, NEIGHBOUR_RADIUS),
    };
  });

  labelPlacer.reserveCircles([center, ...internalNodes]);
  const internalLabels = labelPlacer.placeLabels([center, ...internalNodes]);
  const external = placeExternalNeighbours(
    externalNeighbours,
    center,
    labelPlacer,
  );
  return {
    center,
    nodes: [...internalNodes, ...external.nodes],
    labels: [...internalLabels, ...external.labels],
  };
};

export default placeNeighbours;
