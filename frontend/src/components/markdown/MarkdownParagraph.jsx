import {getParagraphStyle} from '../../styles/components/markdown';
import AppText from '../common/AppText';
import MarkdownSpan from './MarkdownSpan';

const MarkdownParagraph = ({tokens, format, style, role}) => (
  <AppText
    role={role}
    variant="prose"
    color={format.color}
    style={[getParagraphStyle(format), style]}>
    {tokens.map((token, index) => (
      <MarkdownSpan key={index} token={token} format={format} />
    ))}
  </AppText>
);

export default MarkdownParagraph;
