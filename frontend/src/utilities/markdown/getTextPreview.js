import stripMarkdownSyntax from './stripMarkdownSyntax';

const MAX_SOURCE_LENGTH = 300;

/** Returns the start of Markdown `text` as one plain line, for a list row. */
const getTextPreview = text =>
  stripMarkdownSyntax(text.trimStart().slice(0, MAX_SOURCE_LENGTH));

export default getTextPreview;
