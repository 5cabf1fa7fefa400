import {Text} from 'react-native';
import useStyles from '../../hooks/useStyles';
import markdownStyles, {getFontStyle} from '../../styles/components/markdown';
import TappableText from './TappableText';
import WebLink from './WebLink';

const MarkdownSpan = ({token, format}) => {
  const styles = useStyles(markdownStyles);

  const renderChildren = (childFormat, style) => (
    <Text style={[getFontStyle(childFormat), style]}>
      {token.tokens.map((childToken, index) => (
        <MarkdownSpan key={index} token={childToken} format={childFormat} />
      ))}
    </Text>
  );

  switch (token.type) {
    case 'checkbox':
      return null;
    case 'br':
      return '\n';
    case 'strong':
      return renderChildren({...format, isBold: true});
    case 'em':
      return renderChildren({...format, isItalic: !format.isItalic});
    case 'del':
      return renderChildren(format, styles.strikethrough);
    case 'codespan':
      return <Text style={styles.inlineCode}>{token.text}</Text>;
    case 'link':
      return <WebLink url={token.href}>{renderChildren(format)}</WebLink>;
    case 'image':
      // Only the alternative text: no remote image is fetched.
      return token.text;
    default:
      return <TappableText text={token.text} format={format} />;
  }
};

export default MarkdownSpan;
