import findTermRanges from '../../src/utilities/search/findTermRanges';

describe('findTermRanges', () => {
  it.each([
    ['Große Straße, MÜLLER', ['muller', 'strasse'], ['Straße', 'MÜLLER']],
    ['Cafe\u0301 Ibáñez', ['cafe', 'nez'], ['Cafe\u0301', 'ñez']],
    ['🎲 wait… mill', ['mill'], ['mill']],
    ['miller', ['mill', 'miller'], ['miller']],
    ['a (b) c', ['(', '.*'], ['(']],
  ])(
    'maps the matches in %s back to the source text',
    (text, terms, expected) => {
      const matches = findTermRanges(text, terms).map(({start, end}) =>
        text.slice(start, end),
      );
      expect(matches).toEqual(expected);
    },
  );
});
