import {screen, userEvent} from '@testing-library/react-native';
import {
  edda,
  ferryman,
  oren,
  renderScenario,
  scenarioId,
  wedding,
} from '../larp/borderFeud';
import {buildLink, buildRelationship} from '../support/recordBuilders';
import {enterText, pressButton} from '../support/userActions';

const records = {
  plots: [wedding],
  relationships: [
    buildRelationship({
      scenarioId,
      sourceRoleId: edda.id,
      targetRoleId: oren.id,
    }),
  ],
  links: [
    buildLink({
      itemId: ferryman.id,
      targetType: 'scenario',
      targetId: scenarioId,
    }),
  ],
};

const renderTab = tab =>
  renderScenario('ScenarioDetail', {scenarioId, tab}, records);

const reopenTab = async name => {
  await userEvent.press(screen.getByRole('tab', {name: 'Roles'}));
  await userEvent.press(screen.getByRole('tab', {name}));
};

describe('a tab change', () => {
  it('keeps the query of the Plots tab', async () => {
    await renderTab('plots');
    await enterText('Find a plot', 'wed');

    await reopenTab('Plots');

    expect(screen.getByDisplayValue('wed')).toBeOnTheScreen();
  });

  it('keeps the faction filter of the Relations tab', async () => {
    const {user} = await renderTab('relations');
    await user.press(screen.getByRole('checkbox', {name: 'Hill Clan'}));

    await reopenTab('Relations');

    expect(screen.getByRole('checkbox', {name: 'Hill Clan'})).toBeChecked();
  });

  it('keeps the query of the Relations tab', async () => {
    await renderTab('relations');
    await pressButton('Show as a list');
    await enterText('Filter by name', 'oren');

    await reopenTab('Relations');

    expect(screen.getByDisplayValue('oren')).toBeOnTheScreen();
  });

  it('keeps the query of the Library tab', async () => {
    await renderTab('library');
    await enterText(/^Filter 1/, 'ferry');

    await reopenTab('Library');

    expect(screen.getByDisplayValue('ferry')).toBeOnTheScreen();
  });
});
