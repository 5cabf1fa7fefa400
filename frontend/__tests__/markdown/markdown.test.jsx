import {render, screen} from '@testing-library/react-native';
import times from 'lodash/times';
import Markdown from '../../src/components/markdown/Markdown';
import ThemeContext from '../../src/context/ThemeContext';
import '../../src/i18n';
import {pressButton} from '../support/userActions';

const renderMarkdown = (text, props) =>
  render(
    <ThemeContext value="dark">
      <Markdown text={text} {...props} />
    </ThemeContext>,
  );

describe('Markdown', () => {
  it('renders a heading', () => {
    renderMarkdown('## The mill');
    expect(screen.getByRole('heading', {name: 'The mill'})).toBeOnTheScreen();
  });

  it('selects the font face of nested emphasis', () => {
    renderMarkdown('**never *ever* look**');
    expect(screen.getByText('ever')).toHaveStyle({
      fontFamily: 'Literata-SemiBoldItalic',
    });
  });

  it('keeps a single line break', () => {
    renderMarkdown('Born 489\nMarried 510');
    expect(
      screen.getByText('Born 489\nMarried 510', {normalizer: text => text}),
    ).toBeOnTheScreen();
  });

  it('keeps the numbers that a list was written with', () => {
    renderMarkdown('3. März: Ankunft\n17. März: Abreise');
    expect(screen.root).toHaveTextContent('3.März: Ankunft17.März: Abreise');
  });

  it('renders each cell of a table', () => {
    renderMarkdown('| d6 | Loot |\n|---|---|\n| 1 | An eel |');
    expect(screen.root).toHaveTextContent('d6Loot1An eel');
  });

  it.each([
    '<b>loud</b>',
    '<!-- a note -->',
    '[Secret]: poison',
    'about ~5 or ~10 guards',
  ])('shows %s literally', text => {
    renderMarkdown(text);
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('shows the alternative text of an image and not its source', () => {
    renderMarkdown('![A map](https://example.com/map.png)');
    expect(screen.getByText('A map')).toBeOnTheScreen();
    expect(JSON.stringify(screen.toJSON())).not.toContain('example.com');
  });

  it('passes the text of a read-aloud box to onExpandQuote', async () => {
    const onExpandQuote = jest.fn();
    renderMarkdown('Fog.\n\n> A bell\n> tolls.', {onExpandQuote});
    await pressButton('Read aloud in large type');
    expect(onExpandQuote).toHaveBeenCalledWith('A bell\ntolls.');
  });

  it('ends a read-aloud box at the first line without a quote marker', async () => {
    const onExpandQuote = jest.fn();
    renderMarkdown('> A bell tolls.\nMara rang it.', {onExpandQuote});
    await pressButton('Read aloud in large type');
    expect(onExpandQuote).toHaveBeenCalledWith('A bell tolls.');
  });

  it('shows text that is nested 5,000 levels deep', () => {
    renderMarkdown(`${'>'.repeat(5000)} echo`);
    expect(screen.getByText(/echo$/)).toBeOnTheScreen();
  });

  it('mounts the end of a long text after its start', async () => {
    renderMarkdown(times(40, index => `Verse ${index + 1}`).join('\n\n'));
    expect(screen.queryByText('Verse 40')).not.toBeOnTheScreen();
    expect(await screen.findByText('Verse 40')).toBeOnTheScreen();
  });
});
