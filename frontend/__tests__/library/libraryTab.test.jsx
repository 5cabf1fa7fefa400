import {screen} from '@testing-library/react-native';
import {buildLibraryItem} from '../support/recordBuilders';
import renderApp from '../support/renderApp';
import {enterText, pressButton} from '../support/userActions';

const libraryItems = [
  buildLibraryItem({type: 'npc', title: 'Mara Voss', tags: ['greywater']}),
  buildLibraryItem({
    type: 'npc',
    title: 'Jörn Müller',
    tags: ['greywater', 'witness'],
  }),
  buildLibraryItem({type: 'npc', title: 'Abbot Hale', tags: ['witness']}),
  buildLibraryItem({type: 'location', title: 'The Old Mill'}),
];

const renderLibrary = () =>
  renderApp({records: {libraryItems}, preferences: {homeTab: 'libraryItems'}});

const getListedTitles = () =>
  screen
    .queryAllByText(/^(Mara|Jörn|Abbot|The Old)/)
    .map(title => title.props.children);

describe('Library tab', () => {
  it('lists NPCs by name', async () => {
    await renderLibrary();
    expect(getListedTitles()).toEqual([
      'Abbot Hale',
      'Jörn Müller',
      'Mara Voss',
    ]);
  });

  it('lists only the items of the selected type', async () => {
    const {user} = await renderLibrary();
    await user.press(screen.getByRole('tab', {name: 'Locations'}));
    expect(getListedTitles()).toEqual(['The Old Mill']);
  });

  it('filters by text, ignoring accents', async () => {
    await renderLibrary();
    await enterText('Filter 3 NPCs', 'muller');
    expect(getListedTitles()).toEqual(['Jörn Müller']);
  });

  it('requires every selected tag', async () => {
    const {user} = await renderLibrary();
    await user.press(screen.getByRole('checkbox', {name: 'greywater'}));
    await user.press(screen.getByRole('checkbox', {name: 'witness'}));
    expect(getListedTitles()).toEqual(['Jörn Müller']);
  });

  it('clears a filter that matches nothing', async () => {
    await renderLibrary();
    await enterText('Filter 3 NPCs', 'dragon');
    await pressButton('Clear filters');
    expect(getListedTitles()).toHaveLength(3);
  });

  it('opens the editor from an empty tab', async () => {
    const {user} = await renderLibrary();
    await user.press(screen.getByRole('tab', {name: 'Handouts'}));
    await pressButton('New handout');
    expect(
      screen.getByRole('heading', {name: 'New handout'}),
    ).toBeOnTheScreen();
  });
});
