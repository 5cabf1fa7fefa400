import {DICE_NOTATION_SOURCE} from './diceGrammar';

const WORD_CHARACTER = '[\\p{L}\\p{N}]';
const NOTATION_PATTERN = new RegExp(
  `(?<!${WORD_CHARACTER})${DICE_NOTATION_SOURCE}(?!${WORD_CHARACTER})`,
  'giu',
);

/**
 * @param {string} text
 * @returns {{start: number, end: number, notation: string}[]} `end` is exclusive.
 */
const findDiceNotations = text =>
  Array.from(text.matchAll(NOTATION_PATTERN), match => ({
    start: match.index,
    end: match.index + match[0].length,
    notation: match[0],
  }));

export default findDiceNotations;
