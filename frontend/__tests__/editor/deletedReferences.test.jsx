import {screen} from '@testing-library/react-native';
import {buildFaction, buildScenario} from '../support/recordBuilders';
import renderApp from '../support/renderApp';
import {enterText, pressButton} from '../support/userActions';

const scenario = buildScenario();
const faction = buildFaction({scenarioId: scenario.id});

const renderNewRole = async params => {
  const app = await renderApp({
    records: {scenarios: [scenario], factions: [faction]},
    routes: [
      {name: 'RoleEditor', params: {scenarioId: scenario.id, ...params}},
    ],
  });
  await enterText('Name', 'Edda');
  return app;
};

describe('a new role whose scenario is deleted on a second device', () => {
  const saveAfterDeletion = async () => {
    const app = await renderNewRole();
    app.server.deleteRecord(scenario.id);
    await pressButton('Save');
    await screen.findByText(/What this belongs to was deleted/);
    return app;
  };

  it('can be copied to the clipboard', async () => {
    const {deviceServices} = await saveAfterDeletion();

    await pressButton('Copy my text');

    expect(deviceServices.copyText).toHaveBeenCalledWith('Name\nEdda');
  });

  it('is saved once the scenario is restored', async () => {
    const {returnToForeground, server} = await saveAfterDeletion();
    server.addRecords({scenarios: [scenario]});
    await returnToForeground();

    await pressButton('Save');

    await screen.findByText('Saved');
    expect(server.getRecords('roles')).toMatchObject([{name: 'Edda'}]);
  });
});

it('saves a role as unassigned after its faction was deleted', async () => {
  const {returnToForeground, server} = await renderNewRole({
    factionId: faction.id,
  });
  server.deleteRecord(faction.id);
  await returnToForeground();

  await pressButton('Save');

  await screen.findByText('Saved');
  expect(server.getRecords('roles')).toMatchObject([{factionId: null}]);
});
