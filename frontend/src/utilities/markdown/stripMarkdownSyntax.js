const RULE_LINE_PATTERN = /^[ \t|:=*_-]{3,}$/gm;
const BLOCK_MARKER_PATTERN = /^[ \t>]*(?:#{1,6} |[-*+] (?:\[[ x]\] )?)?/gm;
const LINK_PATTERN = /!?\[([^[\]]*)\]\([^()]*\)/g;
const EMPHASIS_PATTERN = /\*{2,3}|~~|`/g;
const SINGLE_EMPHASIS_PATTERN = /(^|\W)(\*|__?)(\S(?:.*?\S)??)\2(?!\w)/g;

/**
 * Flattens a short Markdown fragment to one line of plain text. List rows use
 * this instead of the parser because their fragments start and end mid-syntax.
 */
const stripMarkdownSyntax = fragment =>
  fragment
    .replace(RULE_LINE_PATTERN, '')
    .replace(BLOCK_MARKER_PATTERN, '')
    .replace(LINK_PATTERN, '$1')
    .replace(EMPHASIS_PATTERN, '')
    .replace(SINGLE_EMPHASIS_PATTERN, '$1$3')
    .replace(/[\s|]+/g, ' ')
    .trim();

export default stripMarkdownSyntax;
