import {screen} from '@testing-library/react-native';
import renderApp from '../support/renderApp';

const renderEditor = () =>
  renderApp({routes: [{name: 'ScenarioEditor', params: {}}]});

it('opens a new scenario after saving it', async () => {
  const {user} = await renderEditor();
  await user.paste(screen.getByLabelText('Title'), 'Border Feud');

  await user.press(screen.getByRole('button', {name: 'Save'}));

  expect(await screen.findByText('No cast yet')).toBeOnTheScreen();
});

it('requires a title that is not blank', async () => {
  const {user} = await renderEditor();
  await user.paste(screen.getByLabelText('Title'), '  ');

  await user.press(screen.getByRole('button', {name: 'Save'}));

  expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
});

it('flags a pasted title past the limit, counting code points', async () => {
  const {user} = await renderEditor();

  await user.paste(screen.getByLabelText('Title'), '🐉'.repeat(123));

  expect(await screen.findByText('3 characters too long.')).toBeOnTheScreen();
});

it.each(['2001', '-1', '4.5', 'ten'])(
  'rejects %s as the number of players',
  async text => {
    const {user} = await renderEditor();

    await user.paste(screen.getByLabelText('Number of players'), text);

    expect(
      await screen.findByText('Enter a whole number from 0 to 2,000.'),
    ).toBeOnTheScreen();
  },
);
