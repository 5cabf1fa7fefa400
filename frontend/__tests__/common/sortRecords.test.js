import {sortFactions, sortRecords} from '../../src/utilities/sortRecords';

const sortTitles = titles =>
  sortRecords(
    titles.map(title => ({title})),
    'title',
  ).map(({title}) => title);

it('ignores case and accents in titles', () => {
  expect(sortTitles(['Zeno', 'Ärger', 'bell'])).toEqual([
    'Ärger',
    'bell',
    'Zeno',
  ]);
});

it('orders numbers in titles by value', () => {
  expect(sortTitles(['Guard 10', 'Guard 2'])).toEqual(['Guard 2', 'Guard 10']);
});

it('orders factions by sortIndex, then by name', () => {
  const factions = [
    {name: 'Abbey', sortIndex: 10},
    {name: 'River', sortIndex: 2},
    {name: 'Hill', sortIndex: 2},
  ];

  expect(sortFactions(factions).map(({name}) => name)).toEqual([
    'Hill',
    'River',
    'Abbey',
  ]);
});
