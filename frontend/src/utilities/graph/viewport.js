/**
 * A viewport scales the graph about the canvas center, then translates it. These
 * functions are worklets, because gestures call them on the UI thread.
 *
 * @typedef {{x: number, y: number, scale: number}} Viewport
 */

const MIN_SCALE = 1;
export const MAX_SCALE = 6;

/** @type {Viewport} */
export const INITIAL_VIEWPORT = {x: 0, y: 0, scale: MIN_SCALE};

const clampValue = (value, min, max) => {
  'worklet';
  return Math.min(Math.max(value, min), max);
};

/** Translates by `offset`, as far as the graph still covers the canvas center. */
export const panViewport = ({x, y, scale}, offset, canvasSize) => {
  'worklet';
  const maxX = (canvasSize.width * scale) / 2;
  const maxY = (canvasSize.height * scale) / 2;
  return {
    x: clampValue(x + offset.x, -maxX, maxX),
    y: clampValue(y + offset.y, -maxY, maxY),
    scale,
  };
};

/** Scales by `factor` about `focalPoint`, which is relative to the canvas center. */
export const zoomViewport = (viewport, factor, focalPoint) => {
  'worklet';
  const scale = clampValue(viewport.scale * factor, MIN_SCALE, MAX_SCALE);
  const appliedFactor = scale / viewport.scale;
  return {
    x: focalPoint.x + (viewport.x - focalPoint.x) * appliedFactor,
    y: focalPoint.y + (viewport.y - focalPoint.y) * appliedFactor,
    scale,
  };
};
