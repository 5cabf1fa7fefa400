import getExcerpt from '../../src/utilities/search/getExcerpt';

describe('getExcerpt', () => {
  it('previews the first field when the name has every term', () => {
    const item = {title: 'Jörn Müller', body: '**The miller.**\nNever sleeps.'};
    expect(getExcerpt('libraryItems', item, ['muller'])).toEqual({
      text: 'The miller. Never sleeps.',
    });
  });

  it('starts shortly before a match deep in the text', () => {
    const item = {
      title: 'Pim',
      body: `${'Große Straße. '.repeat(500)}Last night he followed **Müller** home.`,
    };
    expect(getExcerpt('libraryItems', item, ['muller']).text).toBe(
      '…he followed Müller home.',
    );
  });

  it('names the scene with the most terms', () => {
    const adventure = {
      title: 'Bells',
      scenes: [
        {title: 'Ferry', body: 'A door.'},
        {title: 'Mill', body: 'A barred door.'},
      ],
    };
    expect(
      getExcerpt('adventures', adventure, ['door', 'barred']).sceneIndex,
    ).toBe(1);
  });

  it('withholds the text of a match in secrets', () => {
    const role = {name: 'Edda', secrets: 'She burned the granary.'};
    expect(getExcerpt('roles', role, ['granary'])).toEqual({
      fieldName: 'secrets',
      text: '',
    });
  });

  it('does not preview secrets for a name match', () => {
    const role = {name: 'Edda', brief: '', secrets: 'She burned the granary.'};
    expect(getExcerpt('roles', role, ['edda'])).toEqual({text: ''});
  });
});
