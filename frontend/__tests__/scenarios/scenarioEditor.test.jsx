import {screen} from '@testing-library/react-native';
import renderApp from '../support/renderApp';
import {enterText, pressButton} from '../support/userActions';

const renderEditor = () =>
  renderApp({routes: [{name: 'ScenarioEditor', params: {}}]});

it('opens a new scenario after saving it', async () => {
  await renderEditor();
  await enterText('Title', 'Border Feud');

  await pressButton('Save');

  expect(await screen.findByText('No cast yet')).toBeOnTheScreen();
});

it('requires a title that is not blank', async () => {
  await renderEditor();
  await enterText('Title', '  ');

  await pressButton('Save');

  expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
});

it('flags a pasted title past the limit, counting code points', async () => {
  await renderEditor();

  await enterText('Title', '🐉'.repeat(123));

  expect(await screen.findByText('3 characters too long.')).toBeOnTheScreen();
});

it.each(['2001', '-1', '4.5', 'ten'])(
  'rejects %s as the number of players',
  async text => {
    await renderEditor();

    await enterText('Number of players', text);

    expect(
      await screen.findByText('Enter a whole number from 0 to 2,000.'),
    ).toBeOnTheScreen();
  },
);
