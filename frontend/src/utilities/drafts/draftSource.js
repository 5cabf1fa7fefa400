import truncate from 'lodash/truncate';
import {MAX_PROMPT_LENGTH} from '../limits';
import stripMarkdownSyntax from '../markdown/stripMarkdownSyntax';

// A source is the `{entityType, record}` from which the draft sheet was opened.

// Leaves room in the prompt for the user's own instructions.
const MAX_PREFILL_LENGTH = MAX_PROMPT_LENGTH - 300;

export const getSourceKind = ({entityType, record}) =>
  entityType === 'adventures' ? 'adventure' : record.type;

export const getSourcePrompt = ({record}) => {
  const description = stripMarkdownSyntax(
    (record.summary ?? record.body).slice(0, MAX_PROMPT_LENGTH),
  );
  const prompt = description ? `${record.title}: ${description}` : record.title;
  return truncate(prompt, {
    length: MAX_PREFILL_LENGTH,
    separator: ' ',
    omission: '…',
  });
};

export const canReplaceSource = (source, kind) =>
  Boolean(source) && getSourceKind(source) === kind;

/** An NPC or location that is drafted inside an adventure gets a link to it. */
export const shouldLinkToSource = (source, kind) =>
  source?.entityType === 'adventures' && kind !== 'adventure';
