import filterRecords from '../../src/utilities/search/filterRecords';

describe('filterRecords', () => {
  it('keeps the matching records in their original order', () => {
    const roles = [{name: 'Zora Müller'}, {name: 'Edda'}, {name: 'Muller'}];
    expect(filterRecords('roles', roles, 'muller')).toEqual([
      {name: 'Zora Müller'},
      {name: 'Muller'},
    ]);
  });
});
