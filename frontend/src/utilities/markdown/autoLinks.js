import normalizeSearchText from '../search/normalizeSearchText';

const WORD_PATTERN = /[\p{L}\p{N}\p{M}]+(?:['’][\p{L}\p{N}\p{M}]+)*/gu;
const POSSESSIVE_PATTERN = /'?s$/;

// `matchAll` would copy WORD_PATTERN for each of up to 5,000 names.
const findWords = text => {
  const words = [];
  let match;
  while ((match = WORD_PATTERN.exec(text)) !== null) {
    words.push({start: match.index, end: WORD_PATTERN.lastIndex});
  }
  return words;
};

const getPhraseKey = (text, firstWord, lastWord) =>
  normalizeSearchText(text.slice(firstWord.start, lastWord.end));

/**
 * Indexes the names and aliases of `targets` (`{entityType, record}`) for
 * `findAutoLinks`. A name takes precedence over another record's alias.
 */
export const createLinkIndex = targets => {
  const targetsByKey = new Map();
  const prefixKeys = new Set();

  const addName = (name, target) => {
    const words = findWords(name);
    const keys = words.map(word => getPhraseKey(name, words[0], word));
    const nameKey = keys.pop();
    keys.forEach(key => prefixKeys.add(key));
    if (nameKey && !targetsByKey.has(nameKey)) {
      targetsByKey.set(nameKey, target);
    }
  };

  for (const target of targets) {
    addName(target.record.name ?? target.record.title, target);
  }
  for (const target of targets) {
    target.record.aliases?.forEach(alias => addName(alias, target));
  }
  return {targetsByKey, prefixKeys};
};

const findLongestLink = (
  text,
  words,
  startIndex,
  {targetsByKey, prefixKeys},
) => {
  let link = null;
  for (let index = startIndex; index < words.length; index += 1) {
    const key = getPhraseKey(text, words[startIndex], words[index]);
    const target =
      targetsByKey.get(key) ??
      targetsByKey.get(key.replace(POSSESSIVE_PATTERN, ''));
    if (target) {
      link = {start: words[startIndex].start, end: words[index].end, target};
    }
    if (!prefixKeys.has(key)) {
      break;
    }
  }
  return link;
};

/**
 * Finds the indexed names in `text`: whole words, longest first, ignoring case,
 * accents and a possessive s.
 *
 * @returns {{start: number, end: number, target: object}[]}
 */
export const findAutoLinks = (text, linkIndex) => {
  const words = findWords(text);
  const links = [];
  let offset = 0;
  words.forEach((word, wordIndex) => {
    const link =
      word.start >= offset &&
      findLongestLink(text, words, wordIndex, linkIndex);
    if (link) {
      links.push(link);
      offset = link.end;
    }
  });
  return links;
};
