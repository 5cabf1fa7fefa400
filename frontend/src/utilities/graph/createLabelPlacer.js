import clamp from 'lodash/clamp';
import truncate from 'lodash/truncate';
import {containsBox, createBox, intersectsBox} from './geometry';

export const LABEL_FONT_SIZE = 11;

const LABEL_HEIGHT = 14;
const LABEL_GAP = 2;
const MAX_LABEL_LENGTH = 20;
// SVG text cannot be measured before it is drawn, so widths are estimated.
const CHARACTER_WIDTH = LABEL_FONT_SIZE * 0.6;

const getCircleBox = circle => createBox(circle, circle.radius * 2);

/** Lists the label positions above, below, right and left of a named circle. */
const listCandidates = ({id, name, x, y, radius}, visibleBox) => {
  const text = truncate(name, {length: MAX_LABEL_LENGTH, omission: '…'});
  const width = text.length * CHARACTER_WIDTH;
  const offsetX = radius + LABEL_GAP + width / 2;
  const offsetY = radius + LABEL_GAP + LABEL_HEIGHT / 2;
  const margin = width / 2 + LABEL_GAP;
  const clampedX = clamp(
    x,
    visibleBox.left + margin,
    visibleBox.right - margin,
  );
  return [
    {x: clampedX, y: y - offsetY},
    {x: clampedX, y: y + offsetY},
    {x: x + offsetX, y},
    {x: x - offsetX, y},
  ].map(center => ({
    id,
    text,
    ...center,
    box: createBox(center, width, LABEL_HEIGHT),
  }));
};

/** Tracks the occupied parts of `visibleBox`, so that no two labels overlap. */
const createLabelPlacer = visibleBox => {
  const occupiedBoxes = [];

  const isBoxFree = box =>
    containsBox(visibleBox, box) &&
    !occupiedBoxes.some(occupiedBox => intersectsBox(occupiedBox, box));

  const isCircleVisible = circle =>
    intersectsBox(visibleBox, getCircleBox(circle));

  /** Returns the label of `circle`, or undefined if no position is free. */
  const placeLabel = circle => {
    const label = listCandidates(circle, visibleBox).find(({box}) =>
      isBoxFree(box),
    );
    if (label) {
      occupiedBoxes.push(label.box);
    }
    return label;
  };

  return {
    isCircleVisible,
    placeLabel,
    /** Returns the labels that fit; earlier circles have priority. */
    placeLabels: circles =>
      circles.filter(isCircleVisible).map(placeLabel).filter(Boolean),
    isCircleFree: circle => isBoxFree(getCircleBox(circle)),
    reserveCircles: circles => {
      occupiedBoxes.push(...circles.filter(isCircleVisible).map(getCircleBox));
    },
  };
};

export default createLabelPlacer;
