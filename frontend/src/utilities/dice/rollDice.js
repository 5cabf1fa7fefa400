import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';

const SIGNED_TERM_PATTERN = /([-+−]?) ?([\ddw%]+)/gi;
const PERCENTILE_SIDE_COUNT = 100;

const rollRandomDie = sideCount => Math.floor(Math.random() * sideCount) + 1;

const rollTerm = (term, rollDie) => {
  const [count, sides] = term.split(/[dw]/i);
  if (sides === undefined) {
    return {isModifier: true, values: [Number(count)]};
  }
  const sideCount = sides === '%' ? PERCENTILE_SIDE_COUNT : Number(sides);
  return {
    isModifier: false,
    values: times(Number(count || 1), () => rollDie(sideCount)),
  };
};

const formatTerm = ({sign, isModifier, values}, termIndex) => {
  const operand = isModifier ? `${values[0]}` : `[${values.join(', ')}]`;
  return termIndex === 0 ? operand : `${sign < 0 ? '−' : '+'} ${operand}`;
};

/**
 * @param {string} notation A notation that `findDiceNotations` matches.
 * @param {(sideCount: number) => number} [rollDie]
 * @returns {{notation: string, total: number, breakdown: string}}
 *   `breakdown` lists every die, for example `[4, 2] + 3`.
 */
const rollDice = (notation, rollDie = rollRandomDie) => {
  const terms = Array.from(
    notation.matchAll(SIGNED_TERM_PATTERN),
    ([, operator, term]) => ({
      sign: ['-', '−'].includes(operator) ? -1 : 1,
      ...rollTerm(term, rollDie),
    }),
  );
  return {
    notation,
    total: sumBy(terms, ({sign, values}) => sign * sum(values)),
    breakdown: terms.map(formatTerm).join(' '),
  };
};

export default rollDice;
