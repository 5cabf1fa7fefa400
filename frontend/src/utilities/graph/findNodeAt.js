import minBy from 'lodash/minBy';
import {getDistance} from './geometry';

const HIT_RADIUS = 22;

/** Returns the node nearest to `point`, or undefined if none is within HIT_RADIUS. */
const findNodeAt = (nodes, point) =>
  minBy(
    nodes.filter(node => getDistance(node, point) <= HIT_RADIUS),
    node => getDistance(node, point),
  );

export default findNodeAt;
