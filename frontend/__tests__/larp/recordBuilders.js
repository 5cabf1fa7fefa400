import * as builders from '../support/recordBuilders';

// These builders give readable ids, for the tests of pure functions.

export const buildRole = (id, values) =>
  builders.buildRole({id, name: id, ...values});

export const buildRelationship = (sourceRoleId, targetRoleId, values) =>
  builders.buildRelationship({
    id: `${sourceRoleId}-${targetRoleId}`,
    sourceRoleId,
    targetRoleId,
    ...values,
  });

export const buildNpcRelationship = (sourceRoleId, targetNpcId, values) =>
  builders.buildRelationship({
    id: `${sourceRoleId}-${targetNpcId}`,
    sourceRoleId,
    targetNpcId,
    ...values,
  });

export const buildPlotPart = (plotId, roleId, playerText = '') =>
  builders.buildPlotPart({
    id: `${plotId}-${roleId}`,
    plotId,
    roleId,
    playerText,
  });
