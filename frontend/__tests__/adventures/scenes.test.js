import {
  countExcessCharacters,
  findOversizedSceneIndex,
  getScenePreview,
} from '../../src/utilities/adventures/scenes';

describe('getScenePreview', () => {
  it('skips an opening quote', () => {
    const body =
      '> The lake lies flat.\n>\n> A bell tolls.\n\nMara **refuses**.';

    expect(getScenePreview({body})).toBe('Mara refuses.');
  });

  it('uses the quote when the scene has no other text', () => {
    expect(getScenePreview({body: '> A bell tolls.\n'})).toBe('A bell tolls.');
  });
});

describe('findOversizedSceneIndex', () => {
  it('counts code points, not UTF-16 units', () => {
    const scenes = [
      {title: '🔔'.repeat(120), body: ''},
      {title: '🔔'.repeat(121), body: ''},
    ];

    expect(findOversizedSceneIndex(scenes)).toBe(1);
  });
});

describe('countExcessCharacters', () => {
  it('sums the titles and bodies of all scenes', () => {
    const scenes = Array(10).fill({title: 'Mill', body: 'a'.repeat(50_000)});

    expect(countExcessCharacters(scenes)).toBe(40);
  });
});
