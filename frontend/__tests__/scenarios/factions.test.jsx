import {screen, waitFor} from '@testing-library/react-native';
import {enterText, pressButton} from '../support/userActions';
import {renderBorderFeud, SCENARIO_ROUTE, scenarioId} from './borderFeud';

const EDITOR_ROUTE = {name: 'FactionEditor', params: {scenarioId}};

it('acceptance check 3: the roles of a deleted faction appear under Unassigned', async () => {
  await renderBorderFeud(SCENARIO_ROUTE);

  await pressButton('Actions for Hill Clan');
  await pressButton('Delete');
  await screen.findByText('Delete “Hill Clan”?');
  await pressButton('Delete');

  expect(
    await screen.findByRole('button', {name: 'Unassigned, 2 roles'}),
  ).toBeOnTheScreen();
});

it('adds a new faction last, in an unused colour', async () => {
  const {server} = await renderBorderFeud(SCENARIO_ROUTE, EDITOR_ROUTE);
  await enterText('Name', 'The Abbey');

  await pressButton('Save');
  await screen.findByText('Saved');

  expect(server.getRecords('factions')[2]).toMatchObject({
    name: 'The Abbey',
    sortIndex: 2,
    colour: '#B58AE0',
  });
});

it('flags a colour that is not a hex value', async () => {
  await renderBorderFeud(EDITOR_ROUTE);

  await enterText('Hex value', 'blue');

  expect(
    await screen.findByText('Enter # and six hex digits, like #58A6D6.'),
  ).toBeOnTheScreen();
});

it('stores the order after "Move up"', async () => {
  const {server} = await renderBorderFeud({
    name: 'FactionOrder',
    params: {scenarioId},
  });

  await pressButton('Arrange Hill Clan');
  await pressButton('Move up');

  await waitFor(() =>
    expect(server.getRecords('factions')).toMatchObject([
      {name: 'River Clan', sortIndex: 1},
      {name: 'Hill Clan', sortIndex: 0},
    ]),
  );
});
