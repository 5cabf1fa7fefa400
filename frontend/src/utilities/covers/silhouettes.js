/**
 * A silhouette repeats one shape along a baseline. Each function returns the
 * shape's width and a relative SVG path that ends on the baseline again.
 * `getRandom(min, max)` is seeded, and `scale` grows towards the viewer.
 */

const drawMountain = (getRandom, scale) => {
  const ascent = getRandom(22, 44) * scale;
  const descent = getRandom(22, 44) * scale;
  const height = getRandom(10, 26);
  return {
    width: ascent + descent,
    path: `l${ascent} ${-height}l${descent} ${height}`,
  };
};

const drawTree = (getRandom, scale) => {
  const unit = getRandom(3, 5) * scale;
  const tier = getRandom(5, 10) * scale;
  const leftSide = `l${unit} ${-tier}h${-unit / 2}`.repeat(2);
  const rightSide = `h${-unit / 2}l${unit} ${tier}`.repeat(2);
  return {
    width: unit * 4,
    path: `${leftSide}l${unit} ${-tier}l${unit} ${tier}${rightSide}`,
  };
};

const drawTower = (getRandom, scale) => {
  const unit = getRandom(2, 3) * scale;
  const height = getRandom(8, 20);
  const wallLength = getRandom(8, 34) * scale;
  const spire = `h-1l${unit * 2.5 + 1} -13l${unit * 2.5 + 1} 13h-1`;
  const battlement = `${`h${unit}v3h${unit}v-3`.repeat(2)}h${unit}`;
  const roof = getRandom(0, 1) ? spire : battlement;
  return {
    width: wallLength + unit * 5,
    path: `h${wallLength}v${-height}${roof}v${height}`,
  };
};

const drawWave = (getRandom, scale) => {
  const rise = getRandom(28, 42) * scale;
  const fall = getRandom(16, 24) * scale;
  const height = getRandom(9, 15);
  return {
    width: rise + fall,
    path: `q${rise * 0.7} 0 ${rise} ${-height}q${fall * 0.2} ${height} ${fall} ${height}`,
  };
};

const SILHOUETTES = {
  mountains: drawMountain,
  forest: drawTree,
  towers: drawTower,
  waves: drawWave,
};

export default SILHOUETTES;
