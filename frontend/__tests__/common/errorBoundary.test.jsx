import {screen} from '@testing-library/react-native';
import renderApp from '../support/renderApp';
import {pressButton} from '../support/userActions';

const renderCrashedApp = async () => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const getAppVersion = jest.fn(() => {
    throw new Error('getAppVersion failed');
  });
  await renderApp({
    routes: [{name: 'Settings'}],
    deviceServices: {getAppVersion},
  });
  return {getAppVersion};
};

afterEach(() => console.error.mockRestore());

it('replaces a screen that fails to render with a message', async () => {
  await renderCrashedApp();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('renders the app again after Restart', async () => {
  const {getAppVersion} = await renderCrashedApp();
  getAppVersion.mockReturnValue('1.0.0');

  await pressButton('Restart');

  expect(await screen.findByText('Export JSON')).toBeOnTheScreen();
});
