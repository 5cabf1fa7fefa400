import runScenarioChecks from '../../src/utilities/checks/runScenarioChecks';
import {
  buildNpcRelationship,
  buildPlotPart,
  buildRelationship,
  buildRole,
} from './recordBuilders';

const runChecks = (records, disabledCheckIds) =>
  runScenarioChecks(
    {
      scenario: {id: 'feud', playerCount: 0},
      factions: [],
      roles: [buildRole('edda'), buildRole('oren')],
      relationships: [],
      plots: [],
      plotParts: [],
      ...records,
    },
    disabledCheckIds,
  );

const listFindingIds = (checkId, records) =>
  runChecks(records)
    .checks.find(check => check.id === checkId)
    .findings.map(finding => finding.record.id);

it('skips the checks of features that the scenario does not use', () => {
  expect(runChecks({}).checks).toEqual([]);
});

it.each([
  [1, ['feud']],
  [2, []],
  [3, ['feud']],
])('compares 2 roles with a player count of %i', (playerCount, expected) => {
  expect(
    listFindingIds('playerCount', {scenario: {id: 'feud', playerCount}}),
  ).toEqual(expected);
});

it.each([
  ['roleWithoutGoals', 'goals'],
  ['roleWithoutPlayerText', 'playerText'],
  ['roleWithoutPlayer', 'playerName'],
])('%s finds a role with blank %s', (checkId, fieldName) => {
  const roles = [
    buildRole('edda', {[fieldName]: 'Text'}),
    buildRole('oren', {[fieldName]: ' '}),
  ];

  expect(listFindingIds(checkId, {roles})).toEqual(['oren']);
});

describe('plots', () => {
  const records = {
    plots: [{id: 'murder'}, {id: 'wedding'}],
    plotParts: [buildPlotPart('murder', 'edda')],
  };

  it('finds a role that is in no plot', () => {
    expect(listFindingIds('roleWithoutPlot', records)).toEqual(['oren']);
  });

  it('finds a plot without a role', () => {
    expect(listFindingIds('plotWithoutRole', records)).toEqual(['wedding']);
  });
});

describe('relationships', () => {
  const playerText = 'Your rival.';

  it('does not count an NPC as somebody to play with', () => {
    const relationships = [buildNpcRelationship('edda', 'ferryman')];

    expect(listFindingIds('roleWithoutRelationship', {relationships})).toEqual([
      'edda',
      'oren',
    ]);
  });

  it('counts an incoming relationship', () => {
    const relationships = [buildRelationship('edda', 'oren')];

    expect(listFindingIds('roleWithoutRelationship', {relationships})).toEqual(
      [],
    );
  });

  it.each([
    ['is missing', [], ['oren']],
    ['has no player text', [buildRelationship('oren', 'edda')], ['oren']],
    ['has player text', [buildRelationship('oren', 'edda', {playerText})], []],
  ])(
    'checks player text whose reverse direction %s',
    (_, reverseRelationships, expected) => {
      const relationships = [
        buildRelationship('edda', 'oren', {playerText}),
        ...reverseRelationships,
      ];

      expect(listFindingIds('oneSidedRelationship', {relationships})).toEqual(
        expected,
      );
    },
  );

  it('ignores a relationship whose role has not been synced yet', () => {
    const relationships = [buildRelationship('edda', 'missing', {playerText})];

    expect(runChecks({relationships}).findingCount).toBe(0);
  });
});

describe('factions', () => {
  const records = {
    factions: [{id: 'river'}, {id: 'hill'}, {id: 'abbey'}, {id: 'guild'}],
    roles: [
      buildRole('edda', {factionId: 'river'}),
      buildRole('oren', {additionalFactionIds: ['hill']}),
      buildRole('ysolde', {factionId: 'abbey'}),
      buildRole('wren', {factionId: 'abbey'}),
      buildRole('pedlar'),
    ],
    relationships: [
      buildRelationship('edda', 'oren'),
      buildRelationship('ysolde', 'wren'),
    ],
  };

  it('finds a role without any faction', () => {
    expect(listFindingIds('roleWithoutFaction', records)).toEqual(['pedlar']);
  });

  it('finds a faction without main or additional members', () => {
    expect(listFindingIds('emptyFaction', records)).toEqual(['guild']);
  });

  it('finds a faction whose relationships all stay inside it', () => {
    expect(listFindingIds('isolatedFaction', records)).toEqual(['abbey']);
  });
});

describe('totals', () => {
  const roles = [
    buildRole('edda', {goals: 'Keep the ford', playerName: 'Mia'}),
    buildRole('oren'),
  ];

  it('counts a role with two findings as one role that is not ready', () => {
    expect(runChecks({roles})).toMatchObject({
      findingCount: 2,
      roleCount: 2,
      readyRoleCount: 1,
    });
  });

  it('omits the findings of a disabled check', () => {
    expect(runChecks({roles}, ['roleWithoutPlayer']).findingCount).toBe(1);
  });
});
