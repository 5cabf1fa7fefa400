import {
  buildAdventure,
  buildCampaign,
  buildFaction,
  buildLibraryItem,
  buildLink,
  buildPlot,
  buildPlotPart,
  buildRelationship,
  buildRole,
  buildScenario,
  buildScheduleEntry,
} from '../support/recordBuilders';

/** Returns one record of each of the eleven types, by sync key. */
const createEveryRecordType = () => {
  const adventure = buildAdventure();
  const npc = buildLibraryItem();
  const scenario = buildScenario();
  const scenarioId = scenario.id;
  const role = buildRole({scenarioId});
  const plot = buildPlot({scenarioId});
  return {
    campaigns: [buildCampaign()],
    adventures: [adventure],
    scenarios: [scenario],
    factions: [buildFaction({scenarioId})],
    roles: [role],
    libraryItems: [npc],
    links: [buildLink({itemId: npc.id, targetId: adventure.id})],
    relationships: [
      buildRelationship({
        scenarioId,
        sourceRoleId: role.id,
        targetNpcId: npc.id,
      }),
    ],
    plots: [plot],
    plotParts: [buildPlotPart({plotId: plot.id, roleId: role.id})],
    scheduleEntries: [buildScheduleEntry({scenarioId})],
  };
};

export default createEveryRecordType;
