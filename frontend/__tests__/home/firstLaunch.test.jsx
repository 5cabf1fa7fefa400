import {screen} from '@testing-library/react-native';
import * as localize from 'react-native-localize';
import renderApp from '../support/renderApp';
import {pressButton} from '../support/userActions';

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

    await pressButton('Start');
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
  await pressButton('Starten');
  await screen.findByRole('tab', {name: 'Kampagnen'});

  expect(server.getRequests('POST /session/anonymous')[0].body).toEqual({
    language: 'de',
  });
});

it('asks for a connection when Start fails', async () => {
  const {goOffline} = await renderApp({isSignedIn: false});
  await goOffline();

  await pressButton('Start');

  expect(await screen.findByText('Connect once to start')).toBeOnTheScreen();
});

it('starts on Retry once the connection is back', async () => {
  const {goOffline, goOnline} = await renderApp({isSignedIn: false});
  await goOffline();
  await pressButton('Start');
  await goOnline();

  await pressButton('Retry');

  expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
});
