import {
  buildFaction,
  buildRole,
  buildScenario,
} from '../support/recordBuilders';
import renderApp from '../support/renderApp';

const scenario = buildScenario({title: 'Border Feud'});

export const scenarioId = scenario.id;
export const riverClan = buildFaction({
  scenarioId,
  name: 'River Clan',
  colour: '#58A6D6',
  sortIndex: 0,
});
export const hillClan = buildFaction({
  scenarioId,
  name: 'Hill Clan',
  colour: '#7DB86B',
  sortIndex: 1,
});
export const oren = buildRole({
  scenarioId,
  factionId: hillClan.id,
  name: 'Oren',
  secrets: 'He burned the granary.',
});
export const tam = buildRole({scenarioId, factionId: hillClan.id, name: 'Tam'});

export const SCENARIO_ROUTE = {name: 'ScenarioDetail', params: {scenarioId}};

/** Opens `routes` on a scenario with an empty River Clan and two roles in Hill Clan. */
export const renderBorderFeud = (...routes) =>
  renderApp({
    records: {
      scenarios: [scenario],
      factions: [riverClan, hillClan],
      roles: [oren, tam],
    },
    routes,
  });
