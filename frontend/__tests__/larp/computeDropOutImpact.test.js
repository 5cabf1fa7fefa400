import computeDropOutImpact from '../../src/utilities/dropOut/computeDropOutImpact';
import {
  buildNpcRelationship,
  buildPlotPart,
  buildRelationship,
  buildRole,
} from './recordBuilders';

const RECORDS = {
  roles: ['edda', 'bram', 'oren', 'wren'].map(id => buildRole(id)),
  relationships: [
    buildRelationship('oren', 'edda'),
    buildNpcRelationship('edda', 'ferryman'),
  ],
  plots: [{id: 'wedding'}, {id: 'fire'}, {id: 'relic'}],
  plotParts: [
    buildPlotPart('wedding', 'edda'),
    buildPlotPart('wedding', 'bram'),
    buildPlotPart('fire', 'edda'),
    buildPlotPart('relic', 'wren'),
  ],
};

it('lists the plots of the role, fewest remaining roles first', () => {
  expect(computeDropOutImpact('edda', RECORDS).affectedPlots).toMatchObject([
    {plot: {id: 'fire'}, remainingRoleIds: []},
    {plot: {id: 'wedding'}, remainingRoleIds: ['bram']},
  ]);
});

it('lists the roles that share a relationship or a plot with the role', () => {
  expect(computeDropOutImpact('edda', RECORDS).affectedRoles).toMatchObject([
    {role: {id: 'oren'}, hasRelationship: true, sharedPlotCount: 0},
    {role: {id: 'bram'}, hasRelationship: false, sharedPlotCount: 1},
  ]);
});
