import deburr from 'lodash/deburr';
import memoize from 'lodash/memoize';

const NON_ASCII_PATTERN = /[\u0080-\uffff]/g;

// Equivalents that neither Unicode decomposition nor `deburr` provides.
const EQUIVALENT_CHARACTERS = [
  [/[‘’‚‛ʼ´′]/, "'"],
  [/[“”„‟«»]/, '"'],
  [/[‐‑‒–—−]/, '-'],
  [/ς/, 'σ'],
  [/[\u00ad\u200b]/, ''],
];

const normalizeCharacter = memoize(character => {
  const equivalent = EQUIVALENT_CHARACTERS.find(([pattern]) =>
    pattern.test(character),
  );
  return equivalent?.[1] ?? deburr(character.normalize('NFKD')).toLowerCase();
});

/**
 * Folds case, accents, ligatures and typographic punctuation, so that
 * "Straße" equals "STRASSE" and "O’Brien" equals "o'brien". The result can
 * differ in length from `text`.
 */
const normalizeSearchText = text =>
  text.toLowerCase().replace(NON_ASCII_PATTERN, normalizeCharacter);

/** Maps an index in `normalizeSearchText(text)` back to an index in `text`. */
export const getSourceIndex = (text, normalizedIndex) => {
  let sourceIndex = normalizedIndex;
  for (const match of text.matchAll(NON_ASCII_PATTERN)) {
    const normalizedLength = normalizeSearchText(match[0]).length;
    if (match.index + normalizedLength > sourceIndex) {
      return Math.min(match.index, sourceIndex);
    }
    sourceIndex += 1 - normalizedLength;
  }
  return sourceIndex;
};

export default normalizeSearchText;
