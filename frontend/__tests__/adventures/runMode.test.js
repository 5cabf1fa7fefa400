import {screen, waitFor} from '@testing-library/react-native';
import times from 'lodash/times';
import {
  buildAdventure,
  buildLibraryItem,
  buildLink,
} from '../support/recordBuilders';
import renderApp from '../support/renderApp';
import {enterText, pressButton} from '../support/userActions';

const adventure = buildAdventure({
  scenes: [
    {title: 'Ferry', body: '> A bell tolls.\n\nThe fare is 2d6+3 silver.'},
    {title: 'Mill', body: 'The door is barred.'},
    {title: '', body: ''},
  ],
});
const npc = buildLibraryItem({title: 'Mara Voss', body: 'Counts who returns.'});
const records = {
  adventures: [adventure],
  libraryItems: [npc],
  links: [buildLink({itemId: npc.id, targetId: adventure.id})],
};
const DETAIL_ROUTE = {
  name: 'AdventureDetail',
  params: {adventureId: adventure.id},
};

const getRunRoute = sceneIndex => ({
  name: 'RunMode',
  params: {adventureId: adventure.id, sceneIndex},
});
const renderRunMode = (sceneIndex = 0) =>
  renderApp({records, routes: [getRunRoute(sceneIndex)]});

const openSearchResult = async query => {
  await pressButton('Search everything');
  await enterText('Search everything', query);
  await pressButton(new RegExp(query));
};

describe('scene navigation', () => {
  it('opens the scene that was tapped on the detail screen', async () => {
    await renderApp({records, routes: [DETAIL_ROUTE]});

    await pressButton(/Mill/);

    expect(screen.getByText('Scene 2 of 3')).toBeOnTheScreen();
  });

  it('jumps to a scene from the scene list', async () => {
    await renderRunMode();

    await pressButton('Scenes');
    await pressButton(/Scene 3/);
    await waitFor(() =>
      expect(screen.queryByText('Edit scene')).not.toBeOnTheScreen(),
    );

    expect(screen.getByText('This scene has no text yet.')).toBeOnTheScreen();
  });

  it.each([
    ['Previous scene', 0],
    ['Next scene', 2],
  ])('disables "%s" at scene index %i', async (name, sceneIndex) => {
    await renderRunMode(sceneIndex);

    expect(screen.getByRole('button', {name})).toBeDisabled();
  });

  it('shows the last scene when the current one is deleted elsewhere', async () => {
    const {server, returnToForeground} = await renderRunMode(2);

    server.updateRecord(adventure.id, {scenes: adventure.scenes.slice(0, 2)});
    await returnToForeground();

    expect(screen.getByText('Scene 2 of 2')).toBeOnTheScreen();
  });
});

describe('stored position', () => {
  it('resumes at the same scene after a restart', async () => {
    const {restartApp} = await renderRunMode();
    await pressButton('Next scene');

    await restartApp({routes: [DETAIL_ROUTE]});
    await pressButton('Resume');

    expect(screen.getByText('Scene 2 of 3')).toBeOnTheScreen();
  });

  it('is unchanged by a search result in another scene', async () => {
    const {restartApp} = await renderRunMode(1);

    await openSearchResult('silver');
    await restartApp({routes: [DETAIL_ROUTE]});
    await pressButton('Resume');

    expect(screen.getByText('Scene 2 of 3')).toBeOnTheScreen();
  });

  it('follows a scene change that starts from a search result', async () => {
    const {restartApp} = await renderRunMode();

    await openSearchResult('barred');
    await pressButton('Next scene');
    await restartApp({routes: [DETAIL_ROUTE]});
    await pressButton('Resume');

    expect(screen.getByText('Scene 3 of 3')).toBeOnTheScreen();
  });

  it('is unchanged by a second run mode screen that was closed again', async () => {
    await renderApp({
      records,
      routes: [DETAIL_ROUTE, getRunRoute(1), getRunRoute(2)],
    });

    await pressButton('Close');
    await pressButton('Close');
    await pressButton('Resume');

    expect(screen.getByText('Scene 2 of 3')).toBeOnTheScreen();
  });
});

describe('a running scene', () => {
  afterEach(() => jest.spyOn(Math, 'random').mockRestore());

  it('keeps the display awake until it is closed', async () => {
    const {deviceServices} = await renderRunMode();
    expect(deviceServices.activateKeepAwake).toHaveBeenCalledTimes(1);

    await pressButton('Close');

    expect(deviceServices.deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });

  it('previews a linked item with one tap while offline', async () => {
    const {goOffline} = await renderRunMode();
    await goOffline();

    await pressButton('Mara Voss');

    expect(await screen.findByText('Counts who returns.')).toBeOnTheScreen();
  });

  it('mounts only the first chips of 200 linked items', async () => {
    const libraryItems = times(200, index =>
      buildLibraryItem({title: `Guard ${index + 1}`}),
    );
    const links = libraryItems.map(({id}) =>
      buildLink({itemId: id, targetId: adventure.id}),
    );

    await renderApp({
      records: {...records, libraryItems, links},
      routes: [getRunRoute(0)],
    });

    expect(screen.getByText('Guard 1')).toBeOnTheScreen();
    expect(screen.queryByText('Guard 200')).not.toBeOnTheScreen();
  });

  it('rolls a notation in the scene text', async () => {
    await renderRunMode();
    jest.spyOn(Math, 'random').mockReturnValue(0.5);

    await pressButton('Roll 2d6+3');

    expect(
      await screen.findByText('Rolled 11\n2d6+3: [4, 4] + 3'),
    ).toBeOnTheScreen();
  });

  it('rolls the count and modifier that are set in the dice sheet', async () => {
    await renderRunMode();
    jest.spyOn(Math, 'random').mockReturnValue(0.5);

    await pressButton('Dice');
    await pressButton('Increase: Number of dice');
    await pressButton('Decrease: Modifier');
    await pressButton('Roll 2d20-1');

    expect(screen.getByText('21')).toBeOnTheScreen();
  });
});
