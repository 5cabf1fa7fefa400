import minBy from 'lodash/minBy';
import {containsBox, createBox, getDistance} from './geometry';

const HIT_RADIUS = 22;

/** Returns the node whose label is at `point`, or else the nearest one within HIT_RADIUS. */
const findNodeAt = (point, nodes, labels = []) => {
  const label = labels.find(({box}) => containsBox(box, createBox(point, 0)));
  if (label) {
    return nodes.find(node => node.id === label.id);
  }
  return minBy(
    nodes.filter(node => getDistance(node, point) <= HIT_RADIUS),
    node => getDistance(node, point),
  );
};

export default findNodeAt;
