import {useDeferredValue, useMemo} from 'react';
import {View} from 'react-native';
import useIncrementalList from '../../hooks/markdown/useIncrementalList';
import {getBlockGapStyle} from '../../styles/components/markdown';
import {typography} from '../../styles/tokens/typography';
import parseMarkdown from '../../utilities/markdown/parseMarkdown';
import MarkdownBlock from './MarkdownBlock';

const INITIAL_TEXT_LENGTH = 3000;
const BLOCK_BATCH_SIZE = 8;
const VARIANT_COLORS = {prose: 'text', subtle: 'textSubtle'};

/**
 * Renders the user's prose. Below an AutoLinkProvider, names, dice notation and
 * web links are tappable. With `onExpandQuote(quoteText)`, a block quote is a
 * read-aloud box. `variant` is 'prose' or 'subtle'.
 */
const Markdown = ({
  text,
  variant = 'prose',
  fontSize = typography.prose.fontSize,
  onExpandQuote,
}) => {
  // The first render parses only the start of a long text.
  const source = useDeferredValue(text, text.slice(0, INITIAL_TEXT_LENGTH));
  const blocks = useMemo(
    () => parseMarkdown(source).filter(token => token.type !== 'space'),
    [source],
  );
  const format = useMemo(
    () => ({fontSize, color: VARIANT_COLORS[variant]}),
    [fontSize, variant],
  );
  const visibleBlocks = useIncrementalList(blocks, BLOCK_BATCH_SIZE);

  return (
    <View style={getBlockGapStyle(fontSize)}>
      {visibleBlocks.map((token, index) => (
        <MarkdownBlock
          key={index}
          token={token}
          format={format}
          onExpandQuote={
            token.type === 'blockquote' ? onExpandQuote : undefined
          }
        />
      ))}
    </View>
  );
};

export default Markdown;
