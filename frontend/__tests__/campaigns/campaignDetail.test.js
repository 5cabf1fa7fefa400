import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import {RefreshControl} from 'react-native-gesture-handler';
import {buildAdventure, buildCampaign} from '../support/recordBuilders';
import renderApp from '../support/renderApp';
import {runAndFlush} from '../support/systemEvents';
import {enterText, pressButton} from '../support/userActions';

const emptyCampaign = buildCampaign({title: 'The Drowned Crown'});
const buildPart = title =>
  buildAdventure({title, campaignId: emptyCampaign.id, kind: 'campaignPart'});
const parts = ['Ferry', 'Mill', 'Tower'].map(buildPart);
const campaign = {...emptyCampaign, adventureOrder: parts.map(({id}) => id)};

const renderCampaign = (records = {campaigns: [campaign], adventures: parts}) =>
  renderApp({
    records,
    routes: [{name: 'CampaignDetail', params: {campaignId: campaign.id}}],
  });

const dragRow = (from, to) =>
  runAndFlush(() =>
    fireEvent(screen.UNSAFE_getByType(DraggableFlatList), 'dragEnd', {
      from,
      to,
    }),
  );

const getShownTitles = () =>
  screen
    .getAllByRole('button', {name: /^Arrange /})
    .map(handle => handle.props.accessibilityLabel.replace('Arrange ', ''));

const getStoredTitles = server => {
  const adventures = server.getRecords('adventures');
  const [{adventureOrder}] = server.getRecords('campaigns');
  return adventureOrder.map(
    id => adventures.find(adventure => adventure.id === id).title,
  );
};

const getStoredKinds = server =>
  server.getRecords('adventures').map(({kind}) => kind);

it('acceptance check 4: keeps the order of two linked one-shots after reopening', async () => {
  const adventures = [
    buildAdventure({title: 'Ferry'}),
    buildAdventure({title: 'Mill'}),
  ];
  const {user, server, restartApp} = await renderApp({
    records: {adventures},
    routes: [{name: 'CampaignEditor'}],
  });

  await enterText('Title', 'The Drowned Crown');
  await pressButton('Save');
  await pressButton('Add existing');
  await user.press(await screen.findByRole('checkbox', {name: /Ferry/}));
  await user.press(screen.getByRole('checkbox', {name: /Mill/}));
  await pressButton('Add 2');
  await dragRow(1, 0);
  await restartApp();
  await pressButton(/The Drowned Crown/);

  expect(getShownTitles()).toEqual(['Mill', 'Ferry']);
  expect(getStoredKinds(server)).toEqual(['campaignPart', 'campaignPart']);
});

describe('reordering', () => {
  it('moves an adventure down with a button', async () => {
    const {server} = await renderCampaign();

    await pressButton('Arrange Ferry');
    await pressButton('Move down');

    await waitFor(() =>
      expect(getStoredTitles(server)).toEqual(['Mill', 'Ferry', 'Tower']),
    );
  });

  it('shows the new order before the server responds', async () => {
    const {server} = await renderCampaign();
    server.pauseNextRequest('PUT /campaigns/:id');

    await dragRow(2, 0);

    expect(getShownTitles()).toEqual(['Tower', 'Ferry', 'Mill']);
  });

  it('stores the last order of two quick drags without a conflict', async () => {
    const {server} = await renderCampaign();
    const resumeRequest = server.pauseNextRequest('PUT /campaigns/:id');

    await dragRow(2, 0);
    await dragRow(2, 1);
    await runAndFlush(resumeRequest);

    expect(getStoredTitles(server)).toEqual(['Tower', 'Mill', 'Ferry']);
    expect(server.getRequests('PUT /campaigns/:id')).toHaveLength(2);
  });

  it('rolls back when the request fails', async () => {
    const {server} = await renderCampaign();
    server.failNextRequest('PUT /campaigns/:id', {
      status: 429,
      code: 'throttled',
    });

    await dragRow(2, 0);

    expect(await screen.findByText(/Too many requests/)).toBeOnTheScreen();
    expect(getShownTitles()).toEqual(['Ferry', 'Mill', 'Tower']);
  });

  it('keeps an adventure that another device added between two queued drags', async () => {
    const {server} = await renderCampaign();
    const resumeSync = server.pauseNextRequest('GET /sync');
    await dragRow(2, 0);
    await dragRow(2, 1);

    const addedPart = buildPart('Mine');
    server.addRecords({adventures: [addedPart]});
    server.updateRecord(campaign.id, {
      adventureOrder: [...campaign.adventureOrder, addedPart.id],
    });
    await runAndFlush(resumeSync);

    expect(getStoredTitles(server)).toEqual(['Tower', 'Mill', 'Ferry', 'Mine']);
  });
});

describe('membership', () => {
  it('keeps an unlinked adventure as a one-shot', async () => {
    const {server} = await renderCampaign();

    await pressButton('Arrange Mill');
    await pressButton(/Unlink/);

    expect(
      await screen.findByText('“Mill” is now a one-shot'),
    ).toBeOnTheScreen();
    expect(getStoredKinds(server)).toEqual([
      'campaignPart',
      'oneshot',
      'campaignPart',
    ]);
  });

  it('puts a new adventure last', async () => {
    await renderCampaign();

    await pressButton('New');
    await enterText('Title', 'Abbey');
    await pressButton('Save');

    await waitFor(() =>
      expect(getShownTitles()).toEqual(['Ferry', 'Mill', 'Tower', 'Abbey']),
    );
  });

  it('says which campaign a picked adventure would leave', async () => {
    const otherCampaign = buildCampaign({title: 'Ashes'});
    const adventure = buildAdventure({campaignId: otherCampaign.id});
    await renderCampaign({
      campaigns: [emptyCampaign, otherCampaign],
      adventures: [adventure],
    });

    await pressButton('Add existing');

    expect(await screen.findByText('Moves here from Ashes')).toBeOnTheScreen();
  });

  it('disables every edit control offline', async () => {
    const {goOffline} = await renderCampaign();

    await goOffline();

    for (const name of ['Edit', 'Arrange Mill', 'Add existing', 'New']) {
      expect(screen.getByRole('button', {name})).toBeDisabled();
    }
  });
});

describe('deletion', () => {
  it.each([
    ['Delete, but keep its adventures', ['oneshot', 'oneshot', 'oneshot']],
    ['Delete with its 3 adventures', []],
  ])('"%s" leaves the adventure kinds %j', async (choice, expectedKinds) => {
    const {server} = await renderCampaign();

    await pressButton('More actions');
    await pressButton('Delete');
    await pressButton(choice);

    await waitFor(() => expect(server.getRecords('campaigns')).toEqual([]));
    expect(getStoredKinds(server)).toEqual(expectedKinds);
  });
});

it('loads a change from a second device on pull to refresh', async () => {
  const {server} = await renderCampaign();
  server.updateRecord(parts[0].id, {title: 'Barge'});
  const refreshControl = within(
    screen.UNSAFE_getByType(DraggableFlatList),
  ).UNSAFE_getByType(RefreshControl);

  await runAndFlush(() => fireEvent(refreshControl, 'refresh'));

  expect(await screen.findByText('Barge')).toBeOnTheScreen();
});
