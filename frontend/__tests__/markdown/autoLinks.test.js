import {createLinkIndex} from '../../src/utilities/markdown/autoLinks';
import findTappableRanges from '../../src/utilities/markdown/findTappableRanges';

const ITEMS = [
  {id: 'mara', title: 'Mara Voss', aliases: ['Mara', 'Mill']},
  {id: 'voss', title: 'Voss'},
  {id: 'oldMill', title: 'The Old Mill'},
  {id: 'mill', title: 'Mill'},
  {id: 'reeve', title: 'Ibáñez'},
  {id: 'don', title: 'Don'},
  {id: 'room', title: 'Room D4'},
  {id: 'unnamed', title: '???'},
];
const linkIndex = createLinkIndex(
  ITEMS.map(record => ({entityType: 'libraryItems', record})),
);

const describeRanges = (text, excludedId) =>
  findTappableRanges(text, linkIndex, excludedId).map(range => [
    text.slice(range.start, range.end),
    range.target?.record.id ?? 'dice',
  ]);

describe('findTappableRanges', () => {
  it('prefers the longest name', () => {
    expect(describeRanges('Mara Voss left the old mill.')).toEqual([
      ['Mara Voss', 'mara'],
      ['the old mill', 'oldMill'],
    ]);
  });

  it('ignores case and accents', () => {
    expect(describeRanges('Ask IBANEZ')).toEqual([['IBANEZ', 'reeve']]);
  });

  it.each(['Mara’s', "Mara's", 'Maras'])('links the possessive %s', word => {
    expect(describeRanges(`${word} boat`)).toEqual([[word, 'mara']]);
  });

  it('matches whole words only', () => {
    expect(describeRanges('Tamara, don’t ask the miller???')).toEqual([]);
  });

  it('does not join a name across punctuation', () => {
    expect(describeRanges('Mara. Voss')).toEqual([
      ['Mara', 'mara'],
      ['Voss', 'voss'],
    ]);
  });

  it('prefers a title to the alias of another record', () => {
    expect(describeRanges('Mill')).toEqual([['Mill', 'mill']]);
  });

  it('links no part of the name of the excluded record', () => {
    expect(describeRanges('Mara Voss', 'mara')).toEqual([]);
  });

  it('orders dice rolls and links by position', () => {
    expect(describeRanges('Pay 2d6+3 to Mara')).toEqual([
      ['2d6+3', 'dice'],
      ['Mara', 'mara'],
    ]);
  });

  it('finds no dice roll inside a name', () => {
    expect(describeRanges('Enter Room D4')).toEqual([['Room D4', 'room']]);
  });
});
