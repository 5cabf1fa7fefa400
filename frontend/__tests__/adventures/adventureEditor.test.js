import {screen, waitFor} from '@testing-library/react-native';
import times from 'lodash/times';
import {buildAdventure, buildCampaign} from '../support/recordBuilders';
import renderApp from '../support/renderApp';
import {enterText, pressButton} from '../support/userActions';

const FERRY = {title: 'Ferry', body: 'Mara waits.'};
const MILL = {title: 'Mill', body: 'The door is barred.'};

const renderEditor = async (scenes, {campaigns = [], sceneIndex} = {}) => {
  const adventure = buildAdventure({scenes});
  const routes = [
    {name: 'AdventureEditor', params: {adventureId: adventure.id, sceneIndex}},
  ];
  const app = await renderApp({
    records: {adventures: [adventure], campaigns},
    routes,
  });
  return {...app, routes};
};

const saveAdventure = async ({server}) => {
  await pressButton('Save');
  await screen.findByText('Saved');
  return server.getRecords('adventures')[0];
};

it('opens a new one-shot after saving it', async () => {
  await renderApp({routes: [{name: 'AdventureEditor'}]});

  await enterText('Title', 'Low Water');
  await pressButton('Save');

  expect(await screen.findByText('No scenes yet')).toBeOnTheScreen();
  expect(screen.getByRole('heading', {name: 'Low Water'})).toBeOnTheScreen();
});

it('moves the adventure into the chosen campaign', async () => {
  const campaign = buildCampaign({title: 'The Drowned Crown'});
  const app = await renderEditor([], {campaigns: [campaign]});

  await app.user.press(screen.getByRole('radio', {name: 'The Drowned Crown'}));

  expect(await saveAdventure(app)).toMatchObject({
    campaignId: campaign.id,
    kind: 'campaignPart',
  });
});

it('adds a scene at the end', async () => {
  const app = await renderEditor([FERRY]);

  await pressButton('Add scene');
  await enterText('Scene title', MILL.title);
  await enterText('Scene text', MILL.body);

  expect((await saveAdventure(app)).scenes).toEqual([FERRY, MILL]);
});

it('keeps the typed text of a scene while another is selected', async () => {
  const {user} = await renderEditor([FERRY, MILL]);

  await enterText('Scene text', 'Mara has left.');
  await user.press(screen.getByRole('tab', {name: 'Mill'}));
  await user.press(screen.getByRole('tab', {name: 'Ferry'}));

  expect(screen.getByLabelText('Scene text')).toHaveDisplayValue(
    'Mara has left.',
  );
});

it('moves a scene together with its typed text', async () => {
  const app = await renderEditor([FERRY, MILL]);

  await enterText('Scene title', 'Jetty');
  await pressButton('Reorder');
  await pressButton('Arrange Jetty');
  await pressButton('Move down');
  await pressButton('Done');

  expect((await saveAdventure(app)).scenes).toEqual([
    MILL,
    {title: 'Jetty', body: 'Mara waits.'},
  ]);
});

it.each([
  [0, [MILL]],
  [1, [FERRY]],
])(
  'deletes the scene at index %i after a confirmation',
  async (sceneIndex, expectedScenes) => {
    const app = await renderEditor([FERRY, MILL], {sceneIndex});

    await pressButton('Delete scene');
    await pressButton('Delete');
    await screen.findByText('1 scene');

    expect((await saveAdventure(app)).scenes).toEqual(expectedScenes);
  },
);

it('refuses to save when a scene that is not selected is too long', async () => {
  const {user, server} = await renderEditor([FERRY, MILL]);

  await enterText('Scene title', 'a'.repeat(121));
  await user.press(screen.getByRole('tab', {name: 'Mill'}));
  await pressButton('Save');

  expect(await screen.findByText(/Scene 1 is too long/)).toBeOnTheScreen();
  expect(server.getRequests('PUT /adventures/:id')).toEqual([]);
});

it('saves once an oversized scene has been shortened', async () => {
  const app = await renderEditor([FERRY]);
  await enterText('Scene title', 'a'.repeat(121));
  await pressButton('Save');

  await enterText('Scene title', 'Jetty');

  expect((await saveAdventure(app)).scenes).toEqual([
    {title: 'Jetty', body: 'Mara waits.'},
  ]);
});

it('disables Add scene at 200 scenes', async () => {
  await renderEditor(times(200, () => FERRY));

  expect(screen.getByRole('button', {name: 'Add scene'})).toBeDisabled();
});

it('restores an unsaved scene after a restart', async () => {
  const {restartApp, routes} = await renderEditor([FERRY]);
  await pressButton('Add scene');
  await enterText('Scene title', 'Tower');

  await restartApp({routes});

  await waitFor(() =>
    expect(screen.getByRole('tab', {name: 'Tower'})).toBeOnTheScreen(),
  );
});
