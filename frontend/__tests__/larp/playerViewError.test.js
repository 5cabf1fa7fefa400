import {screen} from '@testing-library/react-native';
import {pressButton} from '../support/userActions';
import {edda, renderScenario} from './borderFeud';

jest.mock('../../src/components/playerView/PlayerSheet', () => () => {
  throw new Error('PlayerSheet failed to render');
});

it('keeps the player view locked after a render error', async () => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const {pressBackButton} = await renderScenario('PlayerView', {
    roleId: edda.id,
  });
  await pressButton('Show the sheet');

  await pressBackButton();

  expect(screen.getByText('Keep holding to leave')).toBeOnTheScreen();
});
