import {
  formatFieldValue,
  getDifferenceExcerpt,
} from '../../src/utilities/fieldValueText';
import {buildFaction} from '../support/recordBuilders';

describe('formatFieldValue', () => {
  const faction = buildFaction({name: 'River Clan'});
  const context = {
    recordMaps: {factions: {[faction.id]: faction}},
    t: key => key,
  };

  it.each([
    ['an id', faction.id, 'River Clan'],
    ['tags', ['mill', 'witness'], 'mill, witness'],
    [
      'scenes',
      [
        {title: 'Ford', body: 'Rain'},
        {title: 'Mill', body: 'Fog'},
      ],
      'Ford\nRain\n\nMill\nFog',
    ],
    ['a flag', true, 'editor.yes'],
    ['zero', 0, '0'],
    ['null', null, ''],
  ])('renders %s', (description, value, expectedText) => {
    expect(formatFieldValue(value, context)).toBe(expectedText);
  });
});

describe('getDifferenceExcerpt', () => {
  it('keeps a short text whole', () => {
    expect(getDifferenceExcerpt('Keep the ford.', 'Keep the mill.')).toBe(
      'Keep the ford.',
    );
  });

  it.each([
    ['with spaces', 'word '.repeat(500)],
    ['without spaces', '語'.repeat(2500)],
  ])(
    'shows a difference at the end of a long text %s',
    (description, prefix) => {
      expect(getDifferenceExcerpt(`${prefix}ford`, `${prefix}mill`)).toMatch(
        /^….{1,70}ford$/,
      );
    },
  );
});
