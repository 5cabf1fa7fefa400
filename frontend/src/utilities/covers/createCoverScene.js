import times from 'lodash/times';
import hashString from '../hashString';
import SILHOUETTES from './silhouettes';

/** The scene is wide enough for a tablet; a phone shows its centre. */
export const SCENE_WIDTH = 1000;
export const SCENE_HEIGHT = 200;

const HUES = [140, 175, 205, 250, 280, 320, 350];
const STAR_COUNT = 70;
const LAYERS = [
  {baseline: 120, scale: 1},
  {baseline: 140, scale: 1.25},
  {baseline: 162, scale: 1.5},
];

/** Returns `getRandom(min, max)`: seeded integers, both bounds inclusive. */
const createRandomGenerator = seed => {
  let state = hashString(seed) || 1;
  return (min, max) => {
    // Park-Miller generator.
    state = (state * 48271) % 2147483647;
    return min + (state % (max - min + 1));
  };
};

const createLayerPath = (drawShape, {baseline, scale}, getRandom) => {
  let x = -getRandom(0, 40);
  let layerPath = `M${x} ${SCENE_HEIGHT}V${baseline}`;
  while (x < SCENE_WIDTH) {
    const {width, path} = drawShape(getRandom, scale);
    layerPath += path;
    x += width;
  }
  return `${layerPath}V${SCENE_HEIGHT}z`;
};

const createStarPath = getRandom => {
  const radius = getRandom(4, 9) / 10;
  const arc = `a${radius} ${radius} 0 1 0`;
  const position = `M${getRandom(0, SCENE_WIDTH)} ${getRandom(4, 92)}`;
  return `${position}${arc} ${radius * 2} 0${arc} ${-radius * 2} 0`;
};

/**
 * Computes a cover from `seed`, usually a record id. `overrides` may fix the
 * `hue`, the `silhouette`, `moonY` and the `moonOffset` to the left of the centre.
 */
const createCoverScene = (seed, overrides = {}) => {
  const getRandom = createRandomGenerator(seed);
  const pickRandom = items => items[getRandom(0, items.length - 1)];
  const hue = overrides.hue ?? pickRandom(HUES);
  const silhouette =
    overrides.silhouette ?? pickRandom(Object.keys(SILHOUETTES));
  return {
    hue,
    silhouette,
    moon: {
      x: SCENE_WIDTH / 2 - (overrides.moonOffset ?? getRandom(30, 56)),
      y: overrides.moonY ?? getRandom(76, 84),
      radius: getRandom(19, 24),
    },
    starsPath: times(STAR_COUNT, () => createStarPath(getRandom)).join(''),
    layerPaths: LAYERS.map(layer =>
      createLayerPath(SILHOUETTES[silhouette], layer, getRandom),
    ),
  };
};

/** The scene of First launch and of empty states. */
export const BRAND_SCENE = createCoverScene('plotlantern', {
  hue: 350,
  silhouette: 'mountains',
  moonOffset: 40,
  moonY: 54,
});

export default createCoverScene;
