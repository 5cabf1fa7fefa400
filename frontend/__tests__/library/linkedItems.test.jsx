import {screen} from '@testing-library/react-native';
import {
  buildAdventure,
  buildLibraryItem,
  buildLink,
  buildRole,
  buildScenario,
} from '../support/recordBuilders';
import renderApp from '../support/renderApp';
import {pressButton} from '../support/userActions';

const adventure = buildAdventure({
  title: 'Low Water',
  summary: 'Mara pays Widow Sarn.',
});
const scenario = buildScenario({title: 'Border Feud'});
const edda = buildRole({
  scenarioId: scenario.id,
  name: 'Edda Thorne',
  goals: 'Edda Thorne protects Bram Thorne.',
});
const bram = buildRole({
  scenarioId: scenario.id,
  name: 'Bram Thorne',
  brief: 'A poet.',
  secrets: 'Burned the granary.',
});
const mara = buildLibraryItem({
  type: 'npc',
  title: 'Mara Voss',
  aliases: ['Mara'],
  body: 'Counts who returns.',
});
const widow = buildLibraryItem({type: 'npc', title: 'Widow Sarn'});
const records = {
  adventures: [adventure],
  scenarios: [scenario],
  roles: [edda, bram],
  libraryItems: [mara, widow],
  links: [buildLink({itemId: mara.id, targetId: adventure.id})],
};

const renderScreen = (name, params) =>
  renderApp({records, routes: [{name, params}]});
const renderAdventure = () =>
  renderScreen('AdventureDetail', {adventureId: adventure.id});
const renderRole = () => renderScreen('RoleDetail', {roleId: edda.id});

describe('automatic links', () => {
  it('links only the items that are linked to the adventure', async () => {
    await renderAdventure();
    expect(screen.getByRole('link')).toHaveTextContent('Mara');
  });

  it('previews a linked item offline', async () => {
    const {user, goOffline} = await renderAdventure();
    await goOffline();
    await user.press(screen.getByRole('link', {name: 'Mara'}));
    expect(await screen.findByText('Counts who returns.')).toBeOnTheScreen();
  });

  it('links the other roles of a scenario, and not the role itself', async () => {
    await renderRole();
    expect(screen.getByRole('link')).toHaveTextContent('Bram Thorne');
  });

  it('previews a role without its secrets', async () => {
    const {user} = await renderRole();
    await user.press(screen.getByRole('link', {name: 'Bram Thorne'}));
    expect(await screen.findByText('A poet.')).toBeOnTheScreen();
    expect(screen.queryByText(/granary/)).not.toBeOnTheScreen();
  });
});

describe('linked items', () => {
  it('links an item that the text of the adventure names', async () => {
    await renderAdventure();
    await pressButton('Link Widow Sarn');
    await screen.findByText('1 item linked');
    expect(screen.getByRole('link', {name: 'Widow Sarn'})).toBeOnTheScreen();
  });

  it('offers once an item that only the last scenes name', async () => {
    const scenes = [
      'Fog',
      'Rain',
      'Mud',
      'Dusk',
      'Widow Sarn',
      'Widow Sarn',
    ].map(body => ({title: 'Road', body}));
    await renderApp({
      records: {...records, adventures: [{...adventure, summary: '', scenes}]},
      routes: [{name: 'AdventureDetail', params: {adventureId: adventure.id}}],
    });
    expect(
      await screen.findAllByRole('button', {name: 'Link Widow Sarn'}),
    ).toHaveLength(1);
  });

  it('unlinks an item and keeps it in the library', async () => {
    const {server} = await renderAdventure();
    await pressButton('Unlink');
    await pressButton('Unlink Mara Voss');
    await screen.findByText('Unlinked. It stays in your library.');
    expect(server.getRecords('links')).toEqual([]);
    expect(server.getRecords('libraryItems')).toHaveLength(2);
  });

  it('creates an item that is linked immediately', async () => {
    const {user} = await renderAdventure();
    await pressButton('Add a linked item');
    await pressButton('New location');
    await user.paste(await screen.findByLabelText('Name'), 'The Old Mill');
    await pressButton('Save');
    expect(
      await screen.findByRole('button', {name: 'The Old Mill'}),
    ).toBeOnTheScreen();
  });

  it('links several existing items to a scenario', async () => {
    const {user} = await renderScreen('ScenarioDetail', {
      scenarioId: scenario.id,
      tab: 'library',
    });
    await pressButton('Add a linked item');
    await pressButton('Choose from the library');
    await user.press(await screen.findByRole('checkbox', {name: /Mara Voss/}));
    await user.press(screen.getByRole('checkbox', {name: /Widow Sarn/}));
    await pressButton('Add 2');
    await screen.findByText('2 items linked');
    expect(screen.getByLabelText('Filter 2 linked items')).toBeOnTheScreen();
  });
});
