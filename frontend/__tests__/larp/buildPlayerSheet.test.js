import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import buildPlayerSheet from '../../src/utilities/playerView/buildPlayerSheet';
import {
  buildNpcRelationship,
  buildPlotPart,
  buildRelationship,
  buildRole,
} from './recordBuilders';

const buildRecordMaps = records =>
  mapValues(
    {
      roles: [],
      factions: [],
      libraryItems: [],
      plots: [
        {id: 'murder', title: 'The murder'},
        {id: 'wedding', title: 'The wedding'},
      ],
      plotParts: [],
      relationships: [],
      ...records,
    },
    recordList => keyBy(recordList, 'id'),
  );

it('lists a secret faction only when it has player text', () => {
  const role = buildRole('edda', {
    factionId: 'sleepers',
    additionalFactionIds: ['river', 'cult'],
  });
  const factions = [
    {id: 'sleepers', name: 'Sleepers', isSecret: true, playerText: ' '},
    {id: 'river', name: 'River Clan', isSecret: false, playerText: ''},
    {id: 'cult', name: 'The Cult', isSecret: true, playerText: 'Tell nobody.'},
  ];

  expect(buildPlayerSheet(role, buildRecordMaps({factions})).factions).toEqual([
    {id: 'river', name: 'River Clan', playerText: ''},
    {id: 'cult', name: 'The Cult', playerText: 'Tell nobody.'},
  ]);
});

it("lists only the role's own plot parts with player text", () => {
  const plotParts = [
    buildPlotPart('murder', 'edda', 'You found the body.'),
    buildPlotPart('murder', 'oren', 'You did it.'),
    buildPlotPart('wedding', 'edda'),
  ];

  expect(
    buildPlayerSheet(buildRole('edda'), buildRecordMaps({plotParts})).plotParts,
  ).toEqual([{id: 'murder-edda', playerText: 'You found the body.'}]);
});

it('lists only outgoing relationships with player text', () => {
  const recordMaps = buildRecordMaps({
    roles: [buildRole('oren')],
    libraryItems: [{id: 'ferryman', title: 'The Ferryman'}],
    relationships: [
      buildNpcRelationship('edda', 'ferryman', {playerText: 'He owes you.'}),
      buildRelationship('edda', 'oren', {organizerNotes: 'Siblings.'}),
      buildRelationship('oren', 'edda', {playerText: 'Your sister.'}),
    ],
  });

  expect(buildPlayerSheet(buildRole('edda'), recordMaps).relationships).toEqual(
    [{id: 'edda-ferryman', name: 'The Ferryman', playerText: 'He owes you.'}],
  );
});

it.each([
  [[], []],
  [['goals'], [{fieldName: 'goals', text: 'Keep the ford.'}]],
  [['organizerNotes'], []],
])('with %j selected, adds the fields %j', (includedFieldNames, expected) => {
  const role = buildRole('edda', {
    goals: 'Keep the ford.',
    secrets: 'An arsonist.',
    organizerNotes: 'Cast a veteran.',
  });

  expect(
    buildPlayerSheet(role, buildRecordMaps(), includedFieldNames)
      .optionalFields,
  ).toEqual(expected);
});

it('sorts plot parts by the title of their plot', () => {
  const recordMaps = buildRecordMaps({
    plots: [
      {id: 'a', title: 'Wedding'},
      {id: 'b', title: 'Murder'},
    ],
    plotParts: [
      buildPlotPart('a', 'edda', 'You object.'),
      buildPlotPart('b', 'edda', 'You did it.'),
    ],
  });

  expect(
    buildPlayerSheet(buildRole('edda'), recordMaps).plotParts,
  ).toMatchObject([{playerText: 'You did it.'}, {playerText: 'You object.'}]);
});

it('sorts relationships by the name of their target', () => {
  const recordMaps = buildRecordMaps({
    roles: [buildRole('a', {name: 'Oren'})],
    libraryItems: [{id: 'b', title: 'Émile'}],
    relationships: [
      buildRelationship('edda', 'a', {playerText: 'Your brother.'}),
      buildNpcRelationship('edda', 'b', {playerText: 'He owes you.'}),
    ],
  });

  expect(
    buildPlayerSheet(buildRole('edda'), recordMaps).relationships,
  ).toMatchObject([{name: 'Émile'}, {name: 'Oren'}]);
});
