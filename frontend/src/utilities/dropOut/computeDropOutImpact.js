import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import {buildRoleConnections} from '../relationships/connections';

const listAffectedPlots = (roleId, plots, plotParts) => {
  const partsByPlotId = groupBy(plotParts, 'plotId');
  const affectedPlots = plots.flatMap(plot => {
    const parts = partsByPlotId[plot.id] ?? [];
    const plotPart = parts.find(part => part.roleId === roleId);
    if (!plotPart) {
      return [];
    }
    const remainingRoleIds = parts
      .filter(part => part !== plotPart)
      .map(part => part.roleId);
    return [{plot, plotPart, remainingRoleIds}];
  });
  return orderBy(
    affectedPlots,
    ({remainingRoleIds}) => remainingRoleIds.length,
  );
};

/**
 * Lists what the loss of `roleId` affects: its plots (fewest remaining roles
 * first) and the roles whose players need a briefing (most affected first).
 */
const computeDropOutImpact = (
  roleId,
  {roles, relationships, plots, plotParts},
) => {
  const affectedPlots = listAffectedPlots(roleId, plots, plotParts);
  const connections = buildRoleConnections(roleId, relationships);
  const connectedIds = new Set(
    connections.map(connection => connection.targetId),
  );
  const sharedPlotCounts = countBy(
    affectedPlots.flatMap(({remainingRoleIds}) => remainingRoleIds),
  );
  const affectedRoles = roles
    .filter(role => connectedIds.has(role.id) || role.id in sharedPlotCounts)
    .map(role => ({
      role,
      hasRelationship: connectedIds.has(role.id),
      sharedPlotCount: sharedPlotCounts[role.id] ?? 0,
    }));
  return {
    affectedPlots,
    affectedRoles: orderBy(
      affectedRoles,
      ['hasRelationship', 'sharedPlotCount'],
      ['desc', 'desc'],
    ),
  };
};

export default computeDropOutImpact;
