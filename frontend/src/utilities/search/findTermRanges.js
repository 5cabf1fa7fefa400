import escapeRegExp from 'lodash/escapeRegExp';
import orderBy from 'lodash/orderBy';
import normalizeSearchText, {getSourceIndex} from './normalizeSearchText';

/** Matches any of the normalized `terms` literally, preferring the longest. */
export const createTermPattern = terms =>
  new RegExp(orderBy(terms, 'length', 'desc').map(escapeRegExp).join('|'), 'g');

/** Returns the `{start, end}` ranges of `text` that match one of `terms`. */
const findTermRanges = (text, terms) => {
  if (terms.length === 0) {
    return [];
  }
  const matches = normalizeSearchText(text).matchAll(createTermPattern(terms));
  return Array.from(matches, match => ({
    start: getSourceIndex(text, match.index),
    end: getSourceIndex(text, match.index + match[0].length),
  }));
};

export default findTermRanges;
