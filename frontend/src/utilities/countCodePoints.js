const SURROGATE_PAIR_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** Returns the length of `text` as the server counts it. */
const countCodePoints = text =>
  text.length - (text.match(SURROGATE_PAIR_PATTERN)?.length ?? 0);

export default countCodePoints;
