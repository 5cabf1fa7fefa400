export const MAX_DIE_COUNT = 99;
export const MAX_MODIFIER = 999;

// "W" is the German letter for a die, and "%" stands for 100 sides.
const DICE_TERM = '(?:[1-9]\\d?)?[dw](?:[1-9]\\d{1,2}|[2-9]|%)';
const MODIFIER_TERM = '\\d{1,3}';
const OPERATOR = ' ?[-+−] ?';

/** Regular expression source for a notation such as `W20` or `2d6 + 1d4 - 1`. */
export const DICE_NOTATION_SOURCE = `${DICE_TERM}(?:${OPERATOR}(?:${DICE_TERM}|${MODIFIER_TERM})){0,9}`;
