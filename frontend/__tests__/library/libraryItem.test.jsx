import {screen, waitFor} from '@testing-library/react-native';
import {
  buildAdventure,
  buildLibraryItem,
  buildLink,
  buildRelationship,
  buildRole,
  buildScenario,
} from '../support/recordBuilders';
import renderApp from '../support/renderApp';
import {enterText, pressButton} from '../support/userActions';

const adventure = buildAdventure({title: 'Low Water'});
const scenario = buildScenario({title: 'Border Feud'});
const role = buildRole({scenarioId: scenario.id, name: 'Edda Thorne'});
const npc = buildLibraryItem({
  type: 'npc',
  title: 'Mara Voss',
  body: 'Counts who returns.',
});
const readAloud = buildLibraryItem({
  type: 'readAloud',
  title: 'The tower',
  body: 'The rope moves.',
});
const handout = buildLibraryItem({
  type: 'handout',
  title: 'Ferry ledger',
  body: 'Mara Voss owes 2d6. https://example.com',
  tags: ['forgery'],
});
const records = {
  adventures: [adventure],
  scenarios: [scenario],
  roles: [role],
  libraryItems: [npc, readAloud, handout],
  links: [buildLink({itemId: npc.id, targetId: adventure.id})],
  relationships: [
    buildRelationship({
      scenarioId: scenario.id,
      sourceRoleId: role.id,
      targetNpcId: npc.id,
      playerText: 'Your cousin',
    }),
  ],
};

const renderItemScreen = (name, item) =>
  renderApp({records, routes: [{name, params: {itemId: item.id}}]});

const renderNpcEditor = async () => {
  const app = await renderItemScreen('LibraryItemDetail', npc);
  await pressButton('Edit');
  return app;
};

const saveItem = async () => {
  await pressButton('Save');
  await screen.findByText('Saved');
};

describe('library item detail', () => {
  it('acceptance check 8: reopens an NPC from search offline, read only', async () => {
    const {user, goOffline} = await renderItemScreen('LibraryItemDetail', npc);
    await pressButton('Back');
    await goOffline();

    await pressButton('Search everything');
    await user.paste(screen.getByRole('searchbox'), 'mara');
    await pressButton(/Counts who returns/);

    expect(screen.getByText('Counts who returns.')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Edit'})).toBeDisabled();
    expect(screen.getByText('Offline — read only')).toBeOnTheScreen();
  });

  it('lists the adventures that the item appears in', async () => {
    await renderItemScreen('LibraryItemDetail', npc);
    expect(screen.getByRole('button', {name: /Low Water/})).toBeOnTheScreen();
  });

  it('lists the roles that have a relationship to an NPC', async () => {
    await renderItemScreen('LibraryItemDetail', npc);
    expect(screen.getByRole('button', {name: /Edda Thorne/})).toHaveTextContent(
      /Your cousin/,
    );
  });

  it('deletes the item after confirmation', async () => {
    const {server} = await renderItemScreen('LibraryItemDetail', handout);
    await pressButton('More actions');
    await pressButton('Delete');
    await screen.findByText('Delete “Ferry ledger”?');
    await pressButton('Delete');
    await waitFor(() =>
      expect(server.getRecords('libraryItems').map(item => item.title)).toEqual(
        ['Mara Voss', 'The tower'],
      ),
    );
  });

  it('shows a handout to players with no tags, links or dice', async () => {
    await renderItemScreen('LibraryItemDetail', handout);
    await pressButton('Show to players');

    expect(
      screen.getByText('Mara Voss owes 2d6. https://example.com'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('forgery')).not.toBeOnTheScreen();
    expect(screen.queryByRole('link')).not.toBeOnTheScreen();
    expect(screen.getByRole('button')).toHaveAccessibleName('Hold to leave');
  });

  it('keeps a shown handout open when a player presses the back button', async () => {
    const {pressBackButton} = await renderItemScreen('HandoutDisplay', handout);
    await pressBackButton();

    expect(
      screen.getByRole('heading', {name: 'Ferry ledger'}),
    ).toBeOnTheScreen();
  });
});

describe('At the table', () => {
  it('keeps the screen awake until it closes', async () => {
    const {deviceServices} = await renderItemScreen('AtTheTable', readAloud);
    expect(deviceServices.activateKeepAwake).toHaveBeenCalledTimes(1);
    await pressButton('Close');
    expect(deviceServices.deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });

  it('keeps the font size after a restart', async () => {
    const {restartApp} = await renderItemScreen('AtTheTable', readAloud);
    await pressButton('Larger text');
    await restartApp({
      routes: [
        {name: 'AtTheTable', params: {title: 'Ferry', text: 'A bell tolls.'}},
      ],
    });
    expect(screen.getByText('A bell tolls.')).toHaveStyle({fontSize: 33});
  });
});

describe('library item editor', () => {
  it('creates an item with a suggested tag and an alias', async () => {
    const {server} = await renderApp({
      records,
      routes: [{name: 'LibraryItemEditor', params: {type: 'location'}}],
    });
    await enterText('Name', 'The Old Mill');
    await pressButton('Add forgery');
    await enterText('Also known as', 'Mill');
    await saveItem();

    expect(server.getRecords('libraryItems')).toContainEqual(
      expect.objectContaining({
        type: 'location',
        title: 'The Old Mill',
        tags: ['forgery'],
        aliases: ['Mill'],
      }),
    );
  });

  it('saves added and removed links', async () => {
    const {user, server} = await renderNpcEditor();
    await pressButton('Unlink Low Water');
    await pressButton('Link a scenario');
    await user.press(
      await screen.findByRole('checkbox', {name: 'Border Feud'}),
    );
    await pressButton('Add 1');
    await saveItem();

    expect(server.getRecords('links')).toMatchObject([
      {itemId: npc.id, targetType: 'scenario', targetId: scenario.id},
    ]);
  });

  it('keeps a link that was made elsewhere while the editor was open', async () => {
    const {server, returnToForeground} = await renderNpcEditor();
    server.addRecords({
      links: [
        buildLink({
          itemId: npc.id,
          targetType: 'scenario',
          targetId: scenario.id,
        }),
      ],
    });
    await returnToForeground();
    await saveItem();

    expect(server.getRecords('links')).toHaveLength(2);
  });

  it('offers no other type for an NPC with relationships', async () => {
    await renderNpcEditor();
    expect(
      screen.queryByRole('radio', {name: 'Location'}),
    ).not.toBeOnTheScreen();
  });
});
