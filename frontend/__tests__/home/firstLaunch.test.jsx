import {screen} from '@testing-library/react-native';
import * as localize from 'react-native-localize';
import renderApp from '../support/renderApp';

const EMPTY_MESSAGE = 'Nothing yet — create your first adventure or scenario';

it.each([
  ['Campaigns', EMPTY_MESSAGE],
  ['Adventures', EMPTY_MESSAGE],
  ['Scenarios', EMPTY_MESSAGE],
  ['Library', 'No NPCs yet'],
])(
  'acceptance check 1: Start alone leads to an empty %s tab',
  async (tabName, expectedMessage) => {
    const {user} = await renderApp({isSignedIn: false});

    await user.press(screen.getByRole('button', {name: 'Start'}));
    await user.press(await screen.findByRole('tab', {name: tabName}));

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  },
);

it("preselects the device's language", async () => {
  const languageSpy = jest
    .spyOn(localize, 'findBestLanguageTag')
    .mockReturnValue({languageTag: 'es'});

  await renderApp({isSignedIn: false});

  expect(screen.getByRole('radio', {name: 'Español'})).toBeChecked();
  languageSpy.mockRestore();
});

it('creates the profile in the chosen language', async () => {
  const {user, server} = await renderApp({isSignedIn: false});

  await user.press(screen.getByRole('radio', {name: 'Deutsch'}));
  await user.press(screen.getByRole('button', {name: 'Starten'}));
  await screen.findByRole('tab', {name: 'Kampagnen'});

  expect(server.getRequests('POST /session/anonymous')[0].body).toEqual({
    language: 'de',
  });
});

it('asks for a connection when Start fails', async () => {
  const {user, goOffline} = await renderApp({isSignedIn: false});
  await goOffline();

  await user.press(screen.getByRole('button', {name: 'Start'}));

  expect(await screen.findByText('Connect once to start')).toBeOnTheScreen();
});

it('starts on Retry once the connection is back', async () => {
  const {user, goOffline, goOnline} = await renderApp({isSignedIn: false});
  await goOffline();
  await user.press(screen.getByRole('button', {name: 'Start'}));
  await goOnline();

  await user.press(await screen.findByRole('button', {name: 'Retry'}));

  expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
});
