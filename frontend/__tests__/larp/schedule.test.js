import {screen, waitFor} from '@testing-library/react-native';
import {buildScheduleEntry} from '../support/recordBuilders';
import {enterText, pressButton} from '../support/userActions';
import {renderScenario, scenarioId} from './borderFeud';

const scheduleEntries = [
  buildScheduleEntry({scenarioId, title: 'Arrival', startOffsetMinutes: 0}),
  buildScheduleEntry({scenarioId, title: 'Toast', startOffsetMinutes: 30}),
  buildScheduleEntry({scenarioId, title: 'Vote', startOffsetMinutes: 75}),
];
const tabParams = {scenarioId, tab: 'schedule'};

const renderTab = params =>
  renderScenario(
    'ScenarioDetail',
    {...tabParams, ...params},
    {scheduleEntries},
  );

const setClockToToast = async () => {
  await pressButton(/0:30, Toast/);
  await pressButton('Set clock to here');
};

describe('the game clock', () => {
  it('marks past, now and next after "Set clock to here"', async () => {
    await renderTab();

    await setClockToToast();

    expect(
      await screen.findByLabelText('0:00, Arrival, Past'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('0:30, Toast, Now')).toBeOnTheScreen();
    expect(screen.getByLabelText('1:15, Vote, Next')).toHaveTextContent(
      /In 45 min/,
    );
  });

  it('keeps running offline across a restart', async () => {
    const {goOffline, restartApp} = await renderTab();
    await goOffline();
    await pressButton('Start');
    await setClockToToast();

    await restartApp({routes: [{name: 'ScenarioDetail', params: tabParams}]});

    expect(screen.getByRole('timer')).toHaveTextContent(/Running0:30:/);
  });
});

it('opens the entry that a search result points to', async () => {
  await renderTab({focusedEntryId: scheduleEntries[2].id});

  expect(
    await screen.findByRole('heading', {name: 'At 1:15'}),
  ).toBeOnTheScreen();
});

it('updates the open entry after a sync', async () => {
  const entryId = scheduleEntries[2].id;
  const {server, returnToForeground} = await renderTab({
    focusedEntryId: entryId,
  });
  server.updateRecord(entryId, {startOffsetMinutes: 90});

  await returnToForeground();

  expect(
    await screen.findByRole('heading', {name: 'At 1:30'}),
  ).toBeOnTheScreen();
});

describe('the editor', () => {
  it('saves a time on the second day', async () => {
    const {server} = await renderScenario('ScheduleEntryEditor', {scenarioId});

    await enterText('Title', 'Dawn');
    await enterText('Hours', '25');
    await enterText('Minutes', '30');
    await pressButton('Save');

    await waitFor(() =>
      expect(server.getRecords('scheduleEntries')).toMatchObject([
        {title: 'Dawn', startOffsetMinutes: 1530},
      ]),
    );
  });

  it('flags a time that is not a whole number', async () => {
    await renderScenario('ScheduleEntryEditor', {scenarioId});

    await enterText('Hours', '1.5');

    expect(
      await screen.findByText('Enter whole numbers from 0 to 999.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Hours')).toHaveDisplayValue('1.5');
  });
});
