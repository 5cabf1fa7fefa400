import {screen, waitFor} from '@testing-library/react-native';
import {enterText, pressButton} from '../support/userActions';
import {
  hillClan,
  oren,
  renderBorderFeud,
  riverClan,
  SCENARIO_ROUTE,
  scenarioId,
} from './borderFeud';

const DETAIL_ROUTE = {name: 'RoleDetail', params: {roleId: oren.id}};
const EDITOR_ROUTE = {
  name: 'RoleEditor',
  params: {scenarioId, roleId: oren.id},
};

describe('Role detail', () => {
  it('does not render secrets at first', async () => {
    await renderBorderFeud(DETAIL_ROUTE);

    expect(screen.queryByText('He burned the granary.')).toBeNull();
  });

  it('shows secrets after a tap', async () => {
    await renderBorderFeud(DETAIL_ROUTE);

    await pressButton('Reveal secrets');

    expect(screen.getByText('He burned the granary.')).toBeOnTheScreen();
  });

  it('opens read-only after a restart offline', async () => {
    const {goOffline, restartApp} = await renderBorderFeud();
    await goOffline();

    await restartApp({routes: [DETAIL_ROUTE]});

    expect(screen.getByRole('button', {name: 'Edit'})).toBeDisabled();
  });
});

describe('Role editor', () => {
  it('acceptance check 2: three new roles appear under their faction', async () => {
    const {user} = await renderBorderFeud(SCENARIO_ROUTE, {
      name: 'RoleEditor',
      params: {scenarioId},
    });
    await user.press(screen.getByRole('radio', {name: 'River Clan'}));

    for (const name of ['Bram', 'Edda']) {
      await enterText('Name', name);
      await pressButton('Save and add another');
      await waitFor(() =>
        expect(screen.getByLabelText('Name')).toHaveDisplayValue(''),
      );
    }
    await enterText('Name', 'Finn');
    await pressButton('Save');

    expect(
      await screen.findByRole('button', {name: 'River Clan, 3 roles'}),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Role detail', [SCENARIO_ROUTE, DETAIL_ROUTE, EDITOR_ROUTE]],
    ['a search result', [DETAIL_ROUTE, EDITOR_ROUTE]],
  ])(
    'returns to Scenario detail after saving a role opened from %s',
    async (_, routes) => {
      await renderBorderFeud(...routes);

      await pressButton('Save');

      expect(await screen.findByText('LARP scenario')).toBeOnTheScreen();
    },
  );

  it('removes an additional faction that becomes the main one', async () => {
    const {user, server} = await renderBorderFeud(EDITOR_ROUTE);
    await pressButton('Additional factions');
    await user.press(screen.getByRole('checkbox', {name: 'River Clan'}));

    await user.press(screen.getByRole('radio', {name: 'River Clan'}));
    await user.press(screen.getByRole('checkbox', {name: 'Hill Clan'}));
    await pressButton('Save');
    await screen.findByText('Saved');

    expect(server.getRecords('roles')[0]).toMatchObject({
      factionId: riverClan.id,
      additionalFactionIds: [hillClan.id],
    });
  });
});
