import {
  buildFaction,
  buildLibraryItem,
  buildPlot,
  buildRole,
  buildScenario,
} from '../support/recordBuilders';
import renderApp from '../support/renderApp';

export const scenario = buildScenario({title: 'Border Feud'});
export const scenarioId = scenario.id;
export const riverClan = buildFaction({scenarioId, name: 'River Clan'});
export const hillClan = buildFaction({
  scenarioId,
  name: 'Hill Clan',
  sortIndex: 1,
});
export const edda = buildRole({
  scenarioId,
  name: 'Edda',
  factionId: riverClan.id,
});
export const bram = buildRole({
  scenarioId,
  name: 'Bram',
  factionId: riverClan.id,
});
export const oren = buildRole({
  scenarioId,
  name: 'Oren',
  factionId: hillClan.id,
});
export const ferryman = buildLibraryItem({type: 'npc', title: 'The Ferryman'});
export const wedding = buildPlot({scenarioId, title: 'The wedding'});

/** Opens the route `name` on the scenario. `records` replace the defaults by entity type. */
export const renderScenario = (name, params, records) =>
  renderApp({
    records: {
      scenarios: [scenario],
      factions: [riverClan, hillClan],
      roles: [edda, bram, oren],
      libraryItems: [ferryman],
      ...records,
    },
    routes: [{name, params}],
  });
