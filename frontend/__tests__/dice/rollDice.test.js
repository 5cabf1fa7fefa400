import rollDice from '../../src/utilities/dice/rollDice';

const rollMaximum = sideCount => sideCount;

describe('rollDice', () => {
  afterEach(() => jest.restoreAllMocks());

  it.each([
    ['2d6+3', 15],
    ['W20', 20],
    ['d%', 100],
    ['1d4 - 6', -2],
    ['2d8−1d4+1', 13],
  ])('totals %s as %i when every die shows its maximum', (notation, total) => {
    expect(rollDice(notation, rollMaximum).total).toBe(total);
  });

  it('lists each die and modifier in the breakdown', () => {
    expect(rollDice('2d6-1d4+3', rollMaximum).breakdown).toBe(
      '[6, 6] − [4] + 3',
    );
  });

  it.each([
    [0, 1],
    [0.999999, 20],
  ])('maps the random value %f to face %i of a d20', (randomValue, face) => {
    jest.spyOn(Math, 'random').mockReturnValueOnce(randomValue);

    expect(rollDice('d20').total).toBe(face);
  });
});
