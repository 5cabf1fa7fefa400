import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {runAndFlush} from './systemEvents';

/** Waits for the button, and presses it. */
export const pressButton = async name =>
  userEvent.press(await screen.findByRole('button', {name}));

/** Replaces the whole text of a field, as pasting does. */
export const enterText = (label, text) =>
  runAndFlush(() => fireEvent.changeText(screen.getByLabelText(label), text));
