import {Lexer, Marked, Tokenizer} from 'marked';

const MAX_NESTING_DEPTH = 10;
const QUOTED_LINES_PATTERN = /^(?: {0,3}>[^\n]*\n?)+/;

const skipRule = () => undefined;

// CommonMark continues a quote on a line without ">", which would put the note
// that follows a read-aloud passage inside its box.
function tokenizeQuotedLines(source) {
  const match = QUOTED_LINES_PATTERN.exec(source);
  return match && Tokenizer.prototype.blockquote.call(this, match[0]);
}

// Without the skipped rules HTML stays literal text, an indented paragraph
// stays prose, and "[Secret]: poison" is not hidden as a link definition.
const LEXER_OPTIONS = new Marked({
  gfm: true,
  breaks: true,
  tokenizer: {
    blockquote: tokenizeQuotedLines,
    html: skipRule,
    tag: skipRule,
    code: skipRule,
    def: skipRule,
  },
}).defaults;

/**
 * Leaves text below MAX_NESTING_DEPTH unparsed. Unbounded nesting, such as a
 * long row of ">", overflows the stack in the lexer and in the native view tree.
 */
class DepthLimitedLexer extends Lexer {
  nestingDepth = 0;

  blockTokens(source, tokens = [], ...rest) {
    return this.limitDepth(source, tokens, () =>
      super.blockTokens(source, tokens, ...rest),
    );
  }

  inlineTokens(source, tokens = [], ...rest) {
    return this.limitDepth(source, tokens, () =>
      super.inlineTokens(source, tokens, ...rest),
    );
  }

  limitDepth(source, tokens, tokenizeSource) {
    if (this.nestingDepth === MAX_NESTING_DEPTH) {
      tokens.push({type: 'text', raw: source, text: source});
      return tokens;
    }
    this.nestingDepth += 1;
    const result = tokenizeSource();
    this.nestingDepth -= 1;
    return result;
  }
}

/** @returns {import('marked').Token[]} The block tokens of `text`. */
const parseMarkdown = text => new DepthLimitedLexer(LEXER_OPTIONS).lex(text);

export default parseMarkdown;
