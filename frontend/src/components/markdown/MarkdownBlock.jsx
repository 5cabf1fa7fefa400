import {memo} from 'react';
import {View} from 'react-native';
import useStyles from '../../hooks/useStyles';
import markdownStyles from '../../styles/components/markdown';
import AppText from '../common/AppText';
import MarkdownList from './MarkdownList';
import MarkdownParagraph from './MarkdownParagraph';
import MarkdownTable from './MarkdownTable';
import ReadAloudBox from './ReadAloudBox';

const renderBlocks = (tokens, format) =>
  tokens.map((token, index) => (
    <MarkdownBlock key={index} token={token} format={format} />
  ));

const MarkdownBlock = ({token, format, onExpandQuote}) => {
  const styles = useStyles(markdownStyles);

  switch (token.type) {
    case 'space':
    case 'checkbox':
      return null;
    case 'hr':
      return <View style={styles.rule} />;
    case 'heading':
      return (
        <MarkdownParagraph
          role="heading"
          tokens={token.tokens}
          format={{...format, headingDepth: token.depth}}
        />
      );
    case 'code':
      return (
        <View style={styles.codeBlock}>
          <AppText variant="secondary" color="textSubtle">
            {token.text}
          </AppText>
        </View>
      );
    case 'table':
      return <MarkdownTable table={token} format={format} />;
    case 'list':
      return (
        <MarkdownList
          list={token}
          format={format}
          renderBlocks={renderBlocks}
        />
      );
    case 'blockquote': {
      const content = renderBlocks(token.tokens, {...format, isItalic: true});
      return onExpandQuote ? (
        <ReadAloudBox onExpand={() => onExpandQuote(token.text)}>
          {content}
        </ReadAloudBox>
      ) : (
        <View style={styles.quote}>{content}</View>
      );
    }
    default:
      return (
        <MarkdownParagraph tokens={token.tokens ?? [token]} format={format} />
      );
  }
};

export default memo(MarkdownBlock);
