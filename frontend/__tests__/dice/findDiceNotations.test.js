import findDiceNotations from '../../src/utilities/dice/findDiceNotations';

const findNotationTexts = text =>
  findDiceNotations(text).map(match => match.notation);

describe('findDiceNotations', () => {
  it('returns the range of each notation', () => {
    expect(findDiceNotations('For 2d6+3 silver, roll W20.')).toEqual([
      {start: 4, end: 9, notation: '2d6+3'},
      {start: 23, end: 26, notation: 'W20'},
    ]);
  });

  it.each(['d20', '3W6', '1D100', 'd%', '2d8 + 4', '1d4−1', '2d6+1d4-2'])(
    'matches all of %s',
    notation => {
      expect(findNotationTexts(`(${notation})`)).toEqual([notation]);
    },
  );

  it.each(['R2D2', 'Süd20', 'd20th', '0d6', '1d1', '100d6', 'd1000'])(
    'ignores %s',
    text => {
      expect(findDiceNotations(text)).toEqual([]);
    },
  );

  it('excludes a hyphen that no number follows', () => {
    expect(findNotationTexts('ein W20-Wurf')).toEqual(['W20']);
  });

  it('excludes a list item on the next line', () => {
    expect(findNotationTexts('1d6\n- 2 guards')).toEqual(['1d6']);
  });
});
