import {screen, waitFor} from '@testing-library/react-native';
import {buildPlotPart} from '../support/recordBuilders';
import {enterText, pressButton} from '../support/userActions';
import {
  bram,
  edda,
  oren,
  renderScenario,
  riverClan,
  wedding,
} from './borderFeud';

const eddaPart = buildPlotPart({plotId: wedding.id, roleId: edda.id});
const records = {plots: [wedding], plotParts: [eddaPart]};

const listPartRoleIds = server =>
  server.getRecords('plotParts').map(plotPart => plotPart.roleId);

describe('Plot detail', () => {
  const renderPlot = overrides =>
    renderScenario(
      'PlotDetail',
      {plotId: wedding.id},
      {...records, ...overrides},
    );

  it('adds several roles at once', async () => {
    const {server, user} = await renderPlot();

    await pressButton('Add roles');
    await user.press(await screen.findByRole('checkbox', {name: /Bram/}));
    await user.press(screen.getByRole('checkbox', {name: /Oren/}));
    await pressButton('Add 2');

    await waitFor(() =>
      expect(listPartRoleIds(server)).toEqual([edda.id, bram.id, oren.id]),
    );
  });

  it('adds the members of a faction who have no part yet', async () => {
    const {server, user} = await renderPlot({
      roles: [edda, {...oren, additionalFactionIds: [riverClan.id]}],
    });

    await pressButton('Add a whole faction');
    await user.press(await screen.findByRole('checkbox', {name: /River Clan/}));
    await pressButton('Add 1');

    await waitFor(() =>
      expect(listPartRoleIds(server)).toEqual([edda.id, oren.id]),
    );
  });

  it('counts a role as told once its version is written', async () => {
    await renderPlot();

    await pressButton('Write the version for Edda');
    await enterText('This player’s version', 'You arranged it.');
    await pressButton('Save');

    expect(await screen.findByText('1 of 1 told')).toBeOnTheScreen();
  });
});

describe('If this player drops out', () => {
  const renderDropOut = overrides =>
    renderScenario(
      'RoleDropOut',
      {roleId: edda.id},
      {...records, ...overrides},
    );

  it('names the players to brief offline', async () => {
    const {goOffline} = await renderDropOut({
      roles: [edda, {...bram, playerName: 'Kim'}],
      plotParts: [
        eddaPart,
        buildPlotPart({plotId: wedding.id, roleId: bram.id}),
      ],
    });

    await goOffline();

    expect(screen.getByText('Kim as Bram')).toBeOnTheScreen();
  });

  it('hands a plot part to another role', async () => {
    const {server} = await renderDropOut();

    await pressButton('Hand over the part in The wedding');
    await pressButton(/Oren/);

    await waitFor(() => expect(listPartRoleIds(server)).toEqual([oren.id]));
  });
});
