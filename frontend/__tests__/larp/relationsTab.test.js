import {screen} from '@testing-library/react-native';
import times from 'lodash/times';
import {buildRelationship, buildRole} from '../support/recordBuilders';
import {enterText, pressButton} from '../support/userActions';
import {
  bram,
  edda,
  ferryman,
  hillClan,
  oren,
  renderScenario,
  scenarioId,
} from './borderFeud';

const relationships = [
  buildRelationship({scenarioId, sourceRoleId: edda.id, targetRoleId: oren.id}),
  buildRelationship({scenarioId, sourceRoleId: oren.id, targetRoleId: edda.id}),
  buildRelationship({
    scenarioId,
    sourceRoleId: bram.id,
    targetNpcId: ferryman.id,
  }),
];

const renderTab = records =>
  renderScenario(
    'ScenarioDetail',
    {scenarioId, tab: 'relations'},
    {relationships, ...records},
  );

const listPairNames = () =>
  screen.getAllByText(/ [&→] /).map(element => element.props.children);

it('lists each pair once', async () => {
  await renderTab();

  await pressButton('Show as a list');

  expect(listPairNames()).toEqual(['Bram → The Ferryman', 'Edda & Oren']);
});

it('filters the list by the faction of either role', async () => {
  const {user} = await renderTab();
  await pressButton('Show as a list');

  await user.press(screen.getByRole('checkbox', {name: 'Hill Clan'}));

  expect(listPairNames()).toEqual(['Edda & Oren']);
});

it('filters the list by the name of an NPC', async () => {
  await renderTab();
  await pressButton('Show as a list');

  await enterText('Filter by name', 'ferry');

  expect(listPairNames()).toEqual(['Bram → The Ferryman']);
});

it('shows one faction at a time above 150 roles', async () => {
  const guards = times(148, () =>
    buildRole({scenarioId, name: 'Guard', factionId: hillClan.id}),
  );

  await renderTab({roles: [edda, bram, oren, ...guards]});

  expect(screen.getByRole('radio', {name: 'River Clan'})).toBeChecked();
  expect(screen.getByText('2 roles')).toBeOnTheScreen();
});
