/** Collects the cast and the plots of a scenario from `recordMaps`, the records by entity type and id. */
const collectScenarioRecords = (recordMaps, scenarioId) => {
  const listRecords = entityType =>
    Object.values(recordMaps[entityType]).filter(
      record => record.scenarioId === scenarioId,
    );

  return {
    scenario: recordMaps.scenarios[scenarioId],
    factions: listRecords('factions'),
    roles: listRecords('roles'),
    relationships: listRecords('relationships'),
    plots: listRecords('plots'),
    plotParts: Object.values(recordMaps.plotParts).filter(
      plotPart => recordMaps.plots[plotPart.plotId]?.scenarioId === scenarioId,
    ),
  };
};

export default collectScenarioRecords;
