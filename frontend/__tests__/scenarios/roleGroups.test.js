import {
  EMPTY_ROLE_FILTER,
  filterRoleGroups,
} from '../../src/utilities/roles/roleFilter';
import {groupRolesByFaction} from '../../src/utilities/roles/roleGroups';
import {buildFaction, buildRole} from '../support/recordBuilders';

const factions = [buildFaction({id: 'river'}), buildFaction({id: 'hill'})];

const getNamesByGroup = groups =>
  Object.fromEntries(
    groups.map(({id, roles}) => [id, roles.map(({name}) => name)]),
  );

describe('groupRolesByFaction', () => {
  it('lists a role under its main and its additional factions', () => {
    const role = buildRole({
      name: 'Edda',
      factionId: 'river',
      additionalFactionIds: ['hill'],
    });

    expect(getNamesByGroup(groupRolesByFaction([role], factions))).toEqual({
      river: ['Edda'],
      hill: ['Edda'],
    });
  });

  it('lists a role whose faction no longer exists as unassigned', () => {
    const role = buildRole({name: 'Edda', factionId: 'deleted'});

    expect(getNamesByGroup(groupRolesByFaction([role], []))).toEqual({
      unassigned: ['Edda'],
    });
  });
});

describe('filterRoleGroups', () => {
  const groups = groupRolesByFaction(
    [
      buildRole({name: 'Edda', factionId: 'river', playerName: 'Jörn'}),
      buildRole({
        name: 'Bram',
        factionId: 'river',
        goals: 'Obey Edda. Keep the ford.',
      }),
      buildRole({name: 'Oren', factionId: 'hill'}),
    ],
    factions,
  );

  it.each([
    ['a role name, ignoring mentions', {query: 'edda'}, {river: ['Edda']}],
    ['a player name', {query: 'jorn'}, {river: ['Edda']}],
    ['other text when no name matches', {query: 'ford'}, {river: ['Bram']}],
    ['a faction', {groupIds: ['hill']}, {hill: ['Oren']}],
    [
      'a condition',
      {conditionNames: ['notCast']},
      {river: ['Bram'], hill: ['Oren']},
    ],
  ])('filters by %s', (_, filter, expectedNames) => {
    expect(
      getNamesByGroup(
        filterRoleGroups(groups, {...EMPTY_ROLE_FILTER, ...filter}),
      ),
    ).toEqual(expectedNames);
  });
});
