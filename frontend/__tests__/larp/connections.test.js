import {
  buildConnections,
  buildRoleConnections,
  isOrganizerOnly,
  summarizeConnection,
} from '../../src/utilities/relationships/connections';
import {buildNpcRelationship, buildRelationship} from './recordBuilders';

it('merges both directions of a pair into one connection', () => {
  const connections = buildConnections([
    buildRelationship('edda', 'oren'),
    buildRelationship('oren', 'edda'),
  ]);

  expect(connections).toMatchObject([
    {outgoing: {id: 'edda-oren'}, incoming: {id: 'oren-edda'}},
  ]);
});

it('lists the outgoing and incoming connections of a role from its side', () => {
  const connections = buildRoleConnections('edda', [
    buildNpcRelationship('edda', 'ferryman'),
    buildRelationship('oren', 'edda'),
    buildRelationship('oren', 'bram'),
  ]);

  expect(connections).toMatchObject([
    {sourceId: 'edda', targetId: 'ferryman', isNpc: true},
    {sourceId: 'edda', targetId: 'oren', incoming: {id: 'oren-edda'}},
  ]);
});

it.each([
  [' \n', true],
  ['Your rival.', false],
])(
  'with the player text %j on one side, isOrganizerOnly is %s',
  (playerText, expected) => {
    expect(isOrganizerOnly({incoming: {playerText}})).toBe(expected);
  },
);

it('summarizes a connection without player text by its organizer notes', () => {
  const outgoing = {playerText: '', organizerNotes: 'Siblings.'};

  expect(summarizeConnection({outgoing}).text).toBe('Siblings.');
});

it('summarizes a connection without outgoing text by its incoming text', () => {
  const incoming = {playerText: 'Your sister.'};

  expect(summarizeConnection({incoming})).toEqual({
    text: 'Your sister.',
    isIncoming: true,
  });
});
