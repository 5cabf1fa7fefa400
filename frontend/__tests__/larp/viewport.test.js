import {
  INITIAL_VIEWPORT,
  panViewport,
  zoomViewport,
} from '../../src/utilities/graph/viewport';

it('keeps the focal point fixed while zooming', () => {
  expect(zoomViewport(INITIAL_VIEWPORT, 2, {x: 50, y: -20})).toEqual({
    x: -50,
    y: 20,
    scale: 2,
  });
});

it.each([
  [0.1, 1],
  [100, 6],
])('limits a zoom by %d to scale %d', (factor, expected) => {
  expect(zoomViewport(INITIAL_VIEWPORT, factor, {x: 0, y: 0}).scale).toBe(
    expected,
  );
});

it('stops a pan before the graph leaves the canvas', () => {
  const canvasSize = {width: 300, height: 500};

  expect(panViewport(INITIAL_VIEWPORT, {x: 900, y: -900}, canvasSize)).toEqual({
    x: 150,
    y: -250,
    scale: 1,
  });
});
