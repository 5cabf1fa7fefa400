import sortBy from 'lodash/sortBy';
import findDiceNotations from '../dice/findDiceNotations';
import {findAutoLinks} from './autoLinks';

const isOverlapping = (left, right) =>
  left.start < right.end && right.start < left.end;

/**
 * Returns the automatic links (`target`) and dice rolls (`notation`) in `text`,
 * in order. The record `excludedId` gets no link, and a name such as "Room D4"
 * is not a roll.
 */
const findTappableRanges = (text, linkIndex, excludedId) => {
  const links = findAutoLinks(text, linkIndex);
  const diceRolls = findDiceNotations(text).filter(
    diceRoll => !links.some(link => isOverlapping(link, diceRoll)),
  );
  const includedLinks = links.filter(
    link => link.target.record.id !== excludedId,
  );
  return sortBy([...includedLinks, ...diceRolls], 'start');
};

export default findTappableRanges;
