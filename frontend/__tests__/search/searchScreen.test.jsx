import {screen} from '@testing-library/react-native';
import times from 'lodash/times';
import {
  buildAdventure,
  buildLibraryItem,
  buildRelationship,
  buildRole,
  buildScenario,
} from '../support/recordBuilders';
import renderApp from '../support/renderApp';
import {pressButton} from '../support/userActions';

const scenario = buildScenario({title: 'Border Feud'});
const role = buildRole({
  scenarioId: scenario.id,
  name: 'Edda Thorne',
  secrets: 'She burned the granary.',
});
const npc = buildLibraryItem({
  type: 'npc',
  title: 'Jörn Müller',
  body: 'Bribes a guard.',
});
const records = {
  scenarios: [scenario],
  roles: [
    role,
    ...times(7, index =>
      buildRole({scenarioId: scenario.id, name: `Guard ${index}`}),
    ),
  ],
  libraryItems: [npc],
  relationships: [
    buildRelationship({
      scenarioId: scenario.id,
      sourceRoleId: role.id,
      targetNpcId: npc.id,
      playerText: 'Your cousin',
    }),
  ],
  adventures: [
    buildAdventure({
      title: 'Low Water',
      scenes: [
        {title: 'The ferry', body: 'Fog.'},
        {title: 'Wet footprints', body: 'MÜLLER bars the door.'},
      ],
    }),
  ],
};

const renderSearch = async query => {
  const app = await renderApp({records, routes: [{name: 'Search'}]});
  await app.user.paste(screen.getByRole('searchbox'), query);
  return app;
};

const renderNpcDetail = () =>
  renderApp({
    records,
    routes: [{name: 'LibraryItemDetail', params: {itemId: npc.id}}],
  });

const getHeadings = () =>
  screen.getAllByRole('heading').map(heading => heading.props.children);

describe('search results', () => {
  it('groups by type, with name matches first', async () => {
    await renderSearch('muller');
    expect(getHeadings()).toEqual(['NPCs', 'Adventures']);
  });

  it('narrows to the type of a chip', async () => {
    const {user} = await renderSearch('muller');
    await user.press(screen.getByRole('radio', {name: 'Adventures 1'}));
    expect(getHeadings()).toEqual(['Adventures']);
  });

  it('expands a shortened group', async () => {
    await renderSearch('guard');
    expect(screen.getAllByText(/^Guard \d$/)).toHaveLength(5);
    await pressButton('Roles: Show all 7');
    expect(screen.getAllByText(/^Guard \d$/)).toHaveLength(7);
  });

  it('reports a match in secrets without their text', async () => {
    await renderSearch('granary');
    expect(screen.getByText('Match in Secrets')).toBeOnTheScreen();
    expect(screen.queryByText(/burned/)).not.toBeOnTheScreen();
  });

  it('names a relationship by its source and target', async () => {
    await renderSearch('cousin');
    expect(screen.getByText('Edda Thorne → Jörn Müller')).toBeOnTheScreen();
  });

  it('opens a match inside a scene at that scene', async () => {
    await renderSearch('door');
    await pressButton(/Low Water/);
    expect(await screen.findByText('Scene 2 of 2')).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await renderSearch('dragon');
    expect(getHeadings()).toEqual(['No matches']);
  });
});

describe('search before typing', () => {
  it('lists an opened record as recent', async () => {
    await renderNpcDetail();
    await pressButton('Search everything');
    expect(getHeadings()).toEqual(['Recent']);
    expect(screen.getByText('Jörn Müller')).toBeOnTheScreen();
  });

  it('keeps a pin after a restart', async () => {
    const {restartApp} = await renderNpcDetail();
    await pressButton('More actions');
    await pressButton('Pin');
    await pressButton('Search everything');
    await screen.findByText('Pinned');
    await restartApp({routes: [{name: 'Search'}]});
    expect(getHeadings()).toEqual(['Pinned']);
  });

  it('omits a recent record that has been deleted', async () => {
    const {server, restartApp} = await renderNpcDetail();
    server.deleteRecord(npc.id);
    await restartApp({routes: [{name: 'Search'}]});
    expect(getHeadings()).toEqual(['Find anything, even offline']);
  });
});
