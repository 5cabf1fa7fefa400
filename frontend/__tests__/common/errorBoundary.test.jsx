import {screen} from '@testing-library/react-native';
import renderApp from '../support/renderApp';

const renderCrashedApp = async () => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const getAppVersion = jest.fn(() => {
    throw new Error('getAppVersion failed');
  });
  const {user} = await renderApp({
    routes: [{name: 'Settings'}],
    deviceServices: {getAppVersion},
  });
  return {user, getAppVersion};
};

afterEach(() => console.error.mockRestore());

it('replaces a screen that fails to render with a message', async () => {
  await renderCrashedApp();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('renders the app again after Restart', async () => {
  const {user, getAppVersion} = await renderCrashedApp();
  getAppVersion.mockReturnValue('1.0.0');

  await user.press(screen.getByRole('button', {name: 'Restart'}));

  expect(await screen.findByText('Export JSON')).toBeOnTheScreen();
});
