import normalizeSearchText from './normalizeSearchText';

/** Splits `query` into distinct normalized terms. No character is an operator. */
const parseSearchQuery = query => [
  ...new Set(normalizeSearchText(query).split(/\s+/).filter(Boolean)),
];

export default parseSearchQuery;
