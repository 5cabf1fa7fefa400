import clamp from 'lodash/clamp';
import keyBy from 'lodash/keyBy';
import {NODE_SPACING} from './computeLayout';
import {createBox} from './geometry';

const HORIZONTAL_PADDING = 10;
const VERTICAL_PADDING = 24;
const MAX_FIT_SCALE = 3;
const MIN_NODE_RADIUS = 4;
const MAX_NODE_RADIUS = 9;

/**
 * Converts a layout to canvas points, with the origin at the canvas center. At
 * `viewport.scale` 1 the whole layout fits into `canvasSize`.
 */
const projectLayout = (layout, canvasSize, viewport) => {
  const {left, right, top, bottom} = layout.bounds;
  const fitScale = Math.min(
    (canvasSize.width - 2 * HORIZONTAL_PADDING) / (right - left),
    (canvasSize.height - 2 * VERTICAL_PADDING) / (bottom - top),
    MAX_FIT_SCALE,
  );
  const scale = fitScale * viewport.scale;
  const projectPoint = ({x, y}) => ({
    x: (x - (left + right) / 2) * scale + viewport.x,
    y: (y - (top + bottom) / 2) * scale + viewport.y,
  });

  const nodeSpacing = NODE_SPACING * scale;
  const nodes = layout.nodes.map(node => ({
    id: node.id,
    name: node.name,
    clusterId: node.clusterId,
    radius: clamp(nodeSpacing / 5, MIN_NODE_RADIUS, MAX_NODE_RADIUS),
    ...projectPoint(node),
  }));
  const nodesById = keyBy(nodes, 'id');
  return {
    nodes,
    nodesById,
    nodeSpacing,
    edges: layout.edges.map(edge => ({
      source: nodesById[edge.source],
      target: nodesById[edge.target],
    })),
    clusters: layout.clusters.map(cluster => ({
      id: cluster.id,
      radius: cluster.radius * scale,
      ...projectPoint(cluster),
    })),
    visibleBox: createBox({x: 0, y: 0}, canvasSize.width, canvasSize.height),
  };
};

export default projectLayout;
