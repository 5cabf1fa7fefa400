import {screen} from '@testing-library/react-native';
import {buildAdventure, buildLibraryItem} from '../support/recordBuilders';
import renderApp from '../support/renderApp';
import {enterText, pressButton} from '../support/userActions';

const adventure = buildAdventure({
  title: 'Low Water',
  summary: 'A road appears.',
});
const routes = [{name: 'AdventureDetail', params: {adventureId: adventure.id}}];

const generateInAdventure = async kindLabel => {
  const app = await renderApp({records: {adventures: [adventure]}, routes});
  await pressButton('AI draft');
  await app.user.press(screen.getByRole('tab', {name: kindLabel}));
  await pressButton('Generate');
  await screen.findByText('Make it yours');
  return app;
};

it('acceptance check 5: shows a German NPC draft and saves it only on request', async () => {
  const {user, server} = await renderApp({
    language: 'de',
    records: {adventures: [adventure]},
    routes,
  });

  await pressButton('KI-Entwurf');
  await user.press(screen.getByRole('tab', {name: 'NSC'}));
  await pressButton('Entwerfen');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue(
    'Marta, die Fährfrau',
  );
  expect(server.getRecords('libraryItems')).toEqual([]);

  await pressButton('Als neu speichern');
  await screen.findByText('Gespeichert und verknüpft');

  expect(server.getRecords('libraryItems')).toMatchObject([
    {type: 'npc', title: 'Marta, die Fährfrau', aiGenerated: true},
  ]);
});

describe('Save as new', () => {
  it('opens the edited adventure with the AI badge', async () => {
    await generateInAdventure('Adventure');

    await enterText('Title', 'The Loud Bell');
    await pressButton('Save as new');

    expect(
      await screen.findByRole('heading', {name: 'The Loud Bell'}),
    ).toBeOnTheScreen();
    expect(screen.getByText('AI')).toBeOnTheScreen();
  });

  it('links a location to the adventure in which it was drafted', async () => {
    const {server} = await generateInAdventure('Location');

    await pressButton('Save as new');
    await screen.findByText('Saved and linked');

    const [location] = server.getRecords('libraryItems');
    expect(server.getRecords('links')).toMatchObject([
      {itemId: location.id, targetId: adventure.id},
    ]);
  });

  it('keeps the edited draft when the request fails', async () => {
    const {server} = await generateInAdventure('NPC');
    server.failNextRequest('POST /library-items', {
      status: 429,
      code: 'throttled',
    });

    await enterText('Name', 'Osric');
    await pressButton('Save as new');

    expect(await screen.findByText(/Too many requests/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Osric');
  });

  it('creates no second item when it is repeated after the link failed', async () => {
    const {server} = await generateInAdventure('NPC');
    server.failNextRequest('POST /links', {status: 429, code: 'throttled'});
    await pressButton('Save as new');
    await screen.findByText(/Too many requests/);

    await enterText('Name', 'Osric');
    await pressButton('Save as new');
    await screen.findByText('Saved and linked');

    expect(server.getRecords('libraryItems')).toMatchObject([{title: 'Osric'}]);
  });
});

describe('Replace fields', () => {
  it('overwrites the open record after a confirmation', async () => {
    const {server} = await generateInAdventure('Adventure');

    await pressButton('Replace fields');
    await pressButton('Replace');
    await screen.findByText('Saved');

    expect(server.getRecords('adventures')).toMatchObject([
      {id: adventure.id, title: 'The Silent Bell', aiGenerated: true},
    ]);
  });

  it('returns to the draft when the confirmation is cancelled', async () => {
    const {server} = await generateInAdventure('Adventure');

    await pressButton('Replace fields');
    await pressButton('Cancel');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue(
      'The Silent Bell',
    );
    expect(server.getRequests('PUT /adventures/:id')).toEqual([]);
  });

  it('keeps the aliases of an NPC', async () => {
    const npc = buildLibraryItem({body: 'Rows the ferry.', aliases: ['Mar']});
    const {server} = await renderApp({
      records: {libraryItems: [npc]},
      routes: [{name: 'LibraryItemDetail', params: {itemId: npc.id}}],
    });

    await pressButton('AI draft');
    await pressButton('Generate');
    await pressButton('Replace fields');
    await pressButton('Replace');
    await screen.findByText('Saved');

    expect(server.getRecords('libraryItems')).toMatchObject([
      {id: npc.id, title: 'Marta the Ferrywoman', aliases: ['Mar']},
    ]);
  });

  it('is not offered for a draft of another kind', async () => {
    await generateInAdventure('NPC');

    expect(screen.queryByRole('button', {name: 'Replace fields'})).toBeNull();
  });
});

describe('an unsaved draft', () => {
  it('survives closing the sheet', async () => {
    await generateInAdventure('NPC');
    await enterText('Name', 'Osric');

    await pressButton('Dismiss');
    await pressButton('AI draft');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Osric');
  });

  it('survives a restart', async () => {
    const {restartApp} = await generateInAdventure('NPC');
    await enterText('Name', 'Osric');

    await restartApp({routes});
    await pressButton('AI draft');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Osric');
  });

  it('survives a failed second attempt', async () => {
    const {server} = await generateInAdventure('NPC');
    server.stubRoute('POST /ai/draft', {body: {status: 'failed'}});

    await pressButton('Try again');
    await pressButton('Generate');
    await pressButton('Back to the last draft');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue(
      'Marta the Ferrywoman',
    );
  });

  it.each([
    ['Try again', 'Start a new draft?'],
    ['Discard', 'Discard this draft and your changes?'],
  ])('asks before "%s" once it is edited', async (buttonName, question) => {
    await generateInAdventure('NPC');
    await enterText('Name', 'Osric');

    await pressButton(buttonName);

    expect(await screen.findByText(question)).toBeOnTheScreen();
  });

  it('is removed by Discard', async () => {
    const {server} = await generateInAdventure('NPC');

    await pressButton('Discard');
    await pressButton('AI draft');

    expect(
      await screen.findByRole('button', {name: 'Generate'}),
    ).toBeOnTheScreen();
    expect(server.getRecords('libraryItems')).toEqual([]);
  });
});
