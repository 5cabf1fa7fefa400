import {screen} from '@testing-library/react-native';
import {buildScenario} from '../support/recordBuilders';
import renderApp from '../support/renderApp';
import {enterText, pressButton} from '../support/userActions';
import {
  oren,
  renderBorderFeud,
  riverClan,
  SCENARIO_ROUTE,
  scenarioId,
  tam,
} from './borderFeud';

it('hides the roles of a collapsed faction', async () => {
  await renderBorderFeud(SCENARIO_ROUTE);

  await pressButton('Hill Clan, 2 roles');

  expect(screen.queryByText('Oren')).toBeNull();
});

it('finds a role inside a collapsed faction', async () => {
  await renderBorderFeud(SCENARIO_ROUTE);
  await pressButton('Collapse all');

  await enterText('Find a role or player', 'oren');

  expect(await screen.findByText('Oren')).toBeOnTheScreen();
});

it('says so when no role matches', async () => {
  await renderBorderFeud(SCENARIO_ROUTE);

  await enterText('Find a role or player', 'zzz');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

it('keeps the role filter across a tab change', async () => {
  const {user} = await renderBorderFeud(SCENARIO_ROUTE);
  await pressButton('Filter roles');
  await user.press(await screen.findByRole('checkbox', {name: 'Has secrets'}));
  await pressButton('Done');

  await user.press(screen.getByRole('tab', {name: 'Plots'}));
  await user.press(screen.getByRole('tab', {name: 'Roles'}));

  expect(
    screen.getByRole('button', {name: 'Hill Clan, 1 role'}),
  ).toBeOnTheScreen();
});

it('keeps the query after going back from a role', async () => {
  const {pressBackButton} = await renderBorderFeud(SCENARIO_ROUTE);
  await enterText('Find a role or player', 'oren');
  await pressButton('Oren');

  await pressBackButton();

  expect(screen.getByLabelText('Find a role or player')).toHaveDisplayValue(
    'oren',
  );
});

it('moves the selected roles in one request', async () => {
  const {user, server} = await renderBorderFeud(SCENARIO_ROUTE);
  server.stubRoute('POST /roles/bulk-move', {status: 204});
  await user.longPress(screen.getByRole('button', {name: 'Oren'}));
  await user.press(screen.getByRole('checkbox', {name: 'Tam'}));

  await pressButton('Move');
  await user.press(screen.getAllByRole('button', {name: 'River Clan'}).at(-1));
  await screen.findByText('2 roles moved to River Clan');

  expect(
    server.getRequests('POST /roles/bulk-move').map(({body}) => body),
  ).toEqual([{roleIds: [oren.id, tam.id], factionId: riverClan.id}]);
});

it('ends the selection on the back button and stays on the screen', async () => {
  const {pressBackButton} = await renderBorderFeud(SCENARIO_ROUTE);
  await pressButton('Select');

  await pressBackButton();

  expect(screen.getByRole('button', {name: 'Select'})).toBeOnTheScreen();
});

it('says so when the scenario is deleted on another device', async () => {
  const {server, returnToForeground} = await renderBorderFeud(SCENARIO_ROUTE);
  server.deleteRecord(scenarioId);

  await returnToForeground();

  expect(await screen.findByText('This has been deleted')).toBeOnTheScreen();
});

describe('a scenario without a cast', () => {
  const renderEmptyScenario = playerCount =>
    renderApp({
      records: {scenarios: [buildScenario({id: scenarioId, playerCount})]},
      routes: [SCENARIO_ROUTE],
    });

  it('has no floating button over the buttons of its empty state', async () => {
    await renderEmptyScenario(4);

    expect(screen.queryByRole('button', {name: 'Add to the cast'})).toBeNull();
  });

  it('compares the role count with the player count', async () => {
    await renderEmptyScenario(4);

    expect(screen.getByText('Roles / players')).toBeOnTheScreen();
  });

  it('omits a player count of 0', async () => {
    await renderEmptyScenario(0);

    expect(screen.queryByText('Roles / players')).toBeNull();
  });
});
