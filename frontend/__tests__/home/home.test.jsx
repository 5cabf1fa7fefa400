import {screen} from '@testing-library/react-native';
import {buildScenario} from '../support/recordBuilders';
import renderApp from '../support/renderApp';
import TestServer from '../support/TestServer';
import {enterText, pressButton} from '../support/userActions';

const scenarios = [
  buildScenario({title: 'Ashfall', updatedAt: '2025-01-01T12:00:00.000Z'}),
  buildScenario({title: 'Winter Court', updatedAt: '2025-02-01T12:00:00.000Z'}),
];

const renderScenariosTab = options =>
  renderApp({
    records: {scenarios},
    preferences: {homeTab: 'scenarios'},
    ...options,
  });

const getTitles = () =>
  screen
    .getAllByText(/Ashfall|Winter Court/)
    .map(element => element.props.children);

it('opens on the first tab that has records', async () => {
  await renderApp({records: {scenarios}});

  expect(screen.getByRole('tab', {name: 'Scenarios'})).toBeSelected();
});

it('lists the last edited record first', async () => {
  await renderScenariosTab();

  expect(getTitles()).toEqual(['Winter Court', 'Ashfall']);
});

it('keeps the chosen sort order after a restart', async () => {
  const {user, restartApp} = await renderScenariosTab();
  await pressButton('Sort by: Last edited');
  await user.press(await screen.findByRole('radio', {name: 'A to Z'}));
  await screen.findByRole('button', {name: 'Sort by: A to Z'});

  await restartApp();

  expect(getTitles()).toEqual(['Ashfall', 'Winter Court']);
});

it('shows a loading state during the first sync', async () => {
  const server = new TestServer();
  server.pauseNextRequest('GET /sync');

  await renderScenariosTab({server});

  expect(screen.getByText('Loading your games')).toBeOnTheScreen();
});

it('loads the records on Retry after a failed first sync', async () => {
  const server = new TestServer();
  server.failNextRequest('GET /sync', {status: 429, code: 'throttled'});
  await renderScenariosTab({server});

  await pressButton('Retry');

  expect(await screen.findByText('Ashfall')).toBeOnTheScreen();
});

it('shows the offline banner without a connection', async () => {
  const {goOffline} = await renderScenariosTab();

  await goOffline();

  expect(screen.getByText('Offline — read only')).toBeOnTheScreen();
});

it('offers no "+" menu offline', async () => {
  const {goOffline} = await renderScenariosTab();

  await goOffline();

  expect(screen.queryByRole('button', {name: 'Create'})).toBeNull();
});

it('lists a scenario that was created from the "+" menu of another tab', async () => {
  await renderApp({records: {scenarios}});
  await pressButton('Create');
  await pressButton('New scenario');
  await screen.findByLabelText('Premise');
  await enterText('Title', 'Border Feud');
  await pressButton('Save');

  await pressButton('Back');

  expect(await screen.findByText('3 scenarios')).toBeOnTheScreen();
});

it('says only that a tab is empty when another tab has records', async () => {
  const {user} = await renderApp({records: {scenarios}});

  await user.press(screen.getByRole('tab', {name: 'Campaigns'}));

  expect(screen.getByText('No campaigns yet')).toBeOnTheScreen();
});
