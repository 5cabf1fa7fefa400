const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

export const getDistance = (first, second) =>
  Math.hypot(first.x - second.x, first.y - second.y);

/** Returns point `index` of a Fermat spiral, which fills a disc evenly. */
export const getSpiralPoint = (center, index, spacing) => {
  const radius = spacing * Math.sqrt(index);
  return {
    x: center.x + radius * Math.cos(index * GOLDEN_ANGLE),
    y: center.y + radius * Math.sin(index * GOLDEN_ANGLE),
  };
};

export const createBox = (center, width, height = width) => ({
  left: center.x - width / 2,
  right: center.x + width / 2,
  top: center.y - height / 2,
  bottom: center.y + height / 2,
});

export const intersectsBox = (first, second) =>
  first.left < second.right &&
  second.left < first.right &&
  first.top < second.bottom &&
  second.top < first.bottom;

export const containsBox = (outer, inner) =>
  inner.left >= outer.left &&
  inner.right <= outer.right &&
  inner.top >= outer.top &&
  inner.bottom <= outer.bottom;

export const getBoundingBox = circles => ({
  left: Math.min(...circles.map(({x, radius}) => x - radius)),
  right: Math.max(...circles.map(({x, radius}) => x + radius)),
  top: Math.min(...circles.map(({y, radius}) => y - radius)),
  bottom: Math.max(...circles.map(({y, radius}) => y + radius)),
});
