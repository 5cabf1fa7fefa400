import {fireEvent, screen} from '@testing-library/react-native';
import PlayerViewScreen from '../../src/screens/larp/PlayerViewScreen';
import {showToast} from '../../src/services/toastService';
import {
  buildLink,
  buildPlotPart,
  buildRelationship,
  buildScheduleEntry,
} from '../support/recordBuilders';
import {runAndFlush} from '../support/systemEvents';
import {pressButton} from '../support/userActions';
import {
  edda,
  ferryman,
  hillClan,
  oren,
  renderScenario,
  riverClan,
  scenario,
  scenarioId,
  wedding,
} from './borderFeud';

const MARKER = 'ORGANIZERMARKER';
const roleMarkers = {
  brief: MARKER,
  goals: MARKER,
  secrets: MARKER,
  organizerNotes: MARKER,
  playerName: MARKER,
};

const buildMarkedRelationship = values =>
  buildRelationship({scenarioId, organizerNotes: MARKER, ...values});

/** Every field that the player of Edda must not see holds MARKER. */
const markedRecords = {
  scenarios: [{...scenario, premise: MARKER}],
  factions: [
    {...riverClan, description: MARKER, playerText: 'You hold the ford.'},
    {...hillClan, isSecret: true, name: MARKER, description: MARKER},
  ],
  roles: [
    {
      ...edda,
      ...roleMarkers,
      additionalFactionIds: [hillClan.id],
      playerText: 'You distrust The Ferryman.',
    },
    {...oren, ...roleMarkers, playerText: MARKER},
  ],
  libraryItems: [
    {...ferryman, body: MARKER, tags: [MARKER], aliases: [MARKER]},
  ],
  links: [
    buildLink({
      itemId: ferryman.id,
      targetType: 'scenario',
      targetId: scenarioId,
    }),
  ],
  relationships: [
    buildMarkedRelationship({
      sourceRoleId: edda.id,
      targetRoleId: oren.id,
      playerText: 'Your old flame.',
    }),
    buildMarkedRelationship({
      sourceRoleId: edda.id,
      targetNpcId: ferryman.id,
      playerText: 'He owes you.',
    }),
    buildMarkedRelationship({
      sourceRoleId: oren.id,
      targetRoleId: edda.id,
      playerText: MARKER,
    }),
  ],
  plots: [{...wedding, title: MARKER, organizerNotes: MARKER}],
  plotParts: [
    buildPlotPart({
      plotId: wedding.id,
      roleId: edda.id,
      playerText: 'You arranged it.',
    }),
    buildPlotPart({plotId: wedding.id, roleId: oren.id, playerText: MARKER}),
  ],
  scheduleEntries: [
    buildScheduleEntry({
      scenarioId,
      plotId: wedding.id,
      title: MARKER,
      organizerNotes: MARKER,
    }),
  ],
};

const renderSheet = async () => {
  const app = await renderScenario(
    'PlayerView',
    {roleId: edda.id},
    markedRecords,
  );
  await pressButton('Show the sheet');
  return app;
};

const holdLeaveButton = user =>
  user.longPress(screen.getByRole('button', {name: 'Hold to leave'}), {
    duration: 1000,
  });

it('shows every text that was written for the player', async () => {
  await renderSheet();

  for (const text of [
    'You distrust The Ferryman.',
    'You hold the ford.',
    'You arranged it.',
    'Your old flame.',
    'He owes you.',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('has no organizer-only field in any text or label of its rendered tree', async () => {
  await renderSheet();

  const renderedStrings = screen
    .UNSAFE_getByType(PlayerViewScreen)
    .findAll(() => true)
    .flatMap(element => [...Object.values(element.props), ...element.children])
    .filter(value => typeof value === 'string');

  expect(renderedStrings).toContain('You arranged it.');
  expect(renderedStrings.join()).not.toContain(MARKER);
});

it('has no automatic links', async () => {
  await renderSheet();

  expect(screen.queryByRole('link')).not.toBeOnTheScreen();
});

it('adds the goals when the organizer selects them', async () => {
  await renderScenario(
    'PlayerView',
    {roleId: edda.id},
    {roles: [{...edda, goals: 'Keep the ford.'}]},
  );

  fireEvent(screen.getByLabelText('Goals'), 'valueChange', true);
  await pressButton('Show the sheet');

  expect(screen.getByText('Keep the ford.')).toBeOnTheScreen();
});

describe('toasts', () => {
  const showMarkedToast = () =>
    runAndFlush(() => showToast({message: MARKER, tone: 'error'}));

  it('hides one that was visible before', async () => {
    await renderScenario('PlayerView', {roleId: edda.id});
    await showMarkedToast();

    await pressButton('Show the sheet');

    expect(screen.queryByText(MARKER)).not.toBeOnTheScreen();
  });

  it('drops one that arrives later', async () => {
    await renderSheet();

    await showMarkedToast();

    expect(screen.queryByText(MARKER)).not.toBeOnTheScreen();
  });

  it('shows them again after leaving', async () => {
    const {user} = await renderSheet();
    await holdLeaveButton(user);

    await showMarkedToast();

    expect(screen.getByText(MARKER)).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('ignores the back button', async () => {
    const {pressBackButton} = await renderSheet();

    await pressBackButton();

    expect(screen.getByText('You are')).toBeOnTheScreen();
  });

  it('answers a short press with a hint', async () => {
    await renderSheet();

    await pressButton('Hold to leave');

    expect(screen.getByText('Keep holding to leave')).toBeOnTheScreen();
  });

  it('takes a long press', async () => {
    const {user} = await renderSheet();

    await holdLeaveButton(user);

    expect(screen.queryByText('You are')).not.toBeOnTheScreen();
  });
});
