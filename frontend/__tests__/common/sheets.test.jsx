import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Keyboard} from 'react-native';
import {edda, renderScenario, scenarioId} from '../larp/borderFeud';
import {pressButton} from '../support/userActions';

const renderRoleMenu = async () => {
  const app = await renderScenario('RoleDetail', {roleId: edda.id});
  await pressButton('More actions');
  return app;
};

it('closes the sheet, not the screen, on the back button', async () => {
  const {pressBackButton} = await renderRoleMenu();

  await pressBackButton();

  await waitFor(() => expect(screen.queryByText('Move to faction')).toBeNull());
  expect(screen.getByText('For the player')).toBeOnTheScreen();
});

it('runs the action of a double tap once', async () => {
  const {server} = await renderRoleMenu();
  server.stubRoute('POST /roles/bulk-move', {status: 204});
  await pressButton('Move to faction');
  const row = await screen.findByRole('button', {name: 'Hill Clan'});

  fireEvent.press(row);
  fireEvent.press(row);
  await screen.findByText(/moved to Hill Clan/i);

  expect(server.getRequests('POST /roles/bulk-move')).toHaveLength(1);
});

it('dismisses the keyboard when it opens', async () => {
  await renderScenario('ScheduleEntryEditor', {scenarioId});
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton('Choose a plot');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
