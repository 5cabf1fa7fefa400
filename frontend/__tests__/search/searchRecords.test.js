import keyBy from 'lodash/keyBy';
import parseSearchQuery from '../../src/utilities/search/parseSearchQuery';
import {SEARCHABLE_ENTITY_TYPES} from '../../src/utilities/search/searchDocuments';
import {indexRecords} from '../../src/utilities/search/searchIndex';
import searchRecords from '../../src/utilities/search/searchRecords';

const createRecordMaps = recordLists =>
  Object.fromEntries(
    SEARCHABLE_ENTITY_TYPES.map(entityType => [
      entityType,
      keyBy(recordLists[entityType], 'id'),
    ]),
  );

const findGroups = (recordLists, query) =>
  searchRecords(createRecordMaps(recordLists), parseSearchQuery(query));

const findIds = (recordLists, query) =>
  findGroups(recordLists, query).flatMap(group =>
    group.records.map(record => record.id),
  );

describe('searchRecords', () => {
  it.each([
    ['muller', 'Müller'],
    ['MÜLLER', 'Müller'],
    ['müller', 'Mu\u0308ller'],
    ['strasse', 'Straße'],
    ['straße', 'STRASSE'],
    ['schmied', 'Hufschmied'],
    ['ibanez', 'Ibáñez'],
    ["o'brien", 'O’Brien'],
    ['soren aelfric lukasz', 'Søren Ælfric Łukasz'],
    ['иван', 'Иван'],
    ['(', 'Mill (old)'],
    ['*', '5* inn'],
  ])('finds with %s the name %s', (query, name) => {
    const roles = [
      {id: 'match', name},
      {id: 'other', name: 'Edda'},
    ];
    expect(findIds({roles}, query)).toEqual(['match']);
  });

  it('requires every term, in any order and any field', () => {
    const roles = [
      {id: 'edda', name: 'Edda Thorne', goals: 'Keep the ford'},
      {id: 'bram', name: 'Bram Thorne', goals: 'Write poems'},
    ];
    expect(findIds({roles}, 'ford thorne')).toEqual(['edda']);
  });

  it.each([
    ['campaigns', {description: 'eel'}],
    ['adventures', {summary: 'eel'}],
    ['adventures', {scenes: [{title: 'eel', body: ''}]}],
    ['adventures', {scenes: [{title: '', body: 'eel'}]}],
    ['scenarios', {premise: 'eel'}],
    ['factions', {description: 'eel'}],
    ['factions', {playerText: 'eel'}],
    ['roles', {playerName: 'eel'}],
    ['roles', {secrets: 'eel'}],
    ['libraryItems', {type: 'npc', tags: ['eel']}],
    ['libraryItems', {type: 'npc', aliases: ['eel']}],
    ['plots', {organizerNotes: 'eel'}],
    ['plotParts', {playerText: 'eel'}],
    ['relationships', {organizerNotes: 'eel'}],
    ['scheduleEntries', {organizerNotes: 'eel'}],
  ])('searches %s with %j', (entityType, fields) => {
    expect(findIds({[entityType]: [{id: 'match', ...fields}]}, 'eel')).toEqual([
      'match',
    ]);
  });

  it('ranks an exact name, a word start, a name part, then content', () => {
    const roles = [
      {id: 'content', name: 'Abbot', brief: 'Fears Ann'},
      {id: 'part', name: 'Hanna'},
      {id: 'wordStart', name: 'Sister Annika'},
      {id: 'exact', name: 'Ann'},
    ];
    expect(findIds({roles}, 'ann')).toEqual([
      'exact',
      'wordStart',
      'part',
      'content',
    ]);
  });

  it('orders records of equal rank by name', () => {
    const roles = [
      {id: 'zora', name: 'Zora', brief: 'smuggler'},
      {id: 'edda', name: 'Édda', brief: 'smuggler'},
    ];
    expect(findIds({roles}, 'smuggler')).toEqual(['edda', 'zora']);
  });

  it('puts the group with a name match first', () => {
    const groups = findGroups(
      {
        adventures: [{id: 'bells', title: 'Bells', summary: 'At the mill'}],
        libraryItems: [{id: 'mill', type: 'location', title: 'The Old Mill'}],
      },
      'mill',
    );
    expect(groups.map(group => group.kind)).toEqual(['location', 'adventures']);
  });

  it('finds nothing for a blank query', () => {
    expect(findIds({roles: [{id: 'edda', name: 'Edda'}]}, '  ')).toEqual([]);
  });
});

describe('indexRecords', () => {
  it('resumes after each exhausted time budget', () => {
    const recordMaps = createRecordMaps({
      roles: [
        {id: 'edda', name: 'Edda'},
        {id: 'bram', name: 'Bram'},
      ],
    });
    const results = [1, 2, 3].map(() => indexRecords(recordMaps, 0));
    expect(results).toEqual([false, false, true]);
  });

  it('normalizes only the changed record after a save', () => {
    const edda = {id: 'edda', name: 'Edda'};
    indexRecords(
      createRecordMaps({roles: [edda, {id: 'bram', name: 'Bram'}]}),
      Infinity,
    );
    const recordMaps = createRecordMaps({
      roles: [edda, {id: 'bram', name: 'Bram Thorne'}],
    });
    const results = [1, 2].map(() => indexRecords(recordMaps, 0));
    expect(results).toEqual([false, true]);
  });
});
