import maxBy from 'lodash/maxBy';
import getTextPreview from '../markdown/getTextPreview';
import stripMarkdownSyntax from '../markdown/stripMarkdownSyntax';
import {createTermPattern} from './findTermRanges';
import normalizeSearchText, {getSourceIndex} from './normalizeSearchText';
import {getContentFields, getSearchDocument} from './searchDocuments';

const FRAGMENT_RADIUS = 150;
const MAX_LEADING_LENGTH = 18;

const findFirstTermIndex = (text, terms) => {
  const index = normalizeSearchText(text).search(createTermPattern(terms));
  return getSourceIndex(text, Math.max(index, 0));
};

const countTerms = (text, terms) => {
  const normalizedText = normalizeSearchText(text);
  return terms.filter(term => normalizedText.includes(term)).length;
};

/** Starts a few words before the first match, so that the match fits in a row. */
const sliceAtFirstTerm = (text, terms) => {
  const sourceIndex = findFirstTermIndex(text, terms);
  const fragment = stripMarkdownSyntax(
    text.slice(
      Math.max(sourceIndex - FRAGMENT_RADIUS, 0),
      sourceIndex + FRAGMENT_RADIUS,
    ),
  );
  const matchIndex = findFirstTermIndex(fragment, terms);
  if (matchIndex <= MAX_LEADING_LENGTH) {
    return fragment;
  }
  const leadingText = fragment.slice(
    matchIndex - MAX_LEADING_LENGTH,
    matchIndex,
  );
  return `…${leadingText.replace(/^\S* /, '')}${fragment.slice(matchIndex)}`;
};

/**
 * Describes where `record` matches `terms`: the field with the most terms that
 * the name lacks, or a preview of the first field if the name has them all.
 * The text of a role's `secrets` is never returned.
 *
 * @returns {{text: string, fieldName?: string, sceneIndex?: number}}
 */
const getExcerpt = (entityType, record, terms) => {
  const fields = getContentFields(entityType, record);
  const [name] = getSearchDocument(entityType, record).names;
  const contentTerms = terms.filter(term => !name.includes(term));
  if (contentTerms.length === 0) {
    return {text: getTextPreview(fields[0].text)};
  }
  const field = maxBy(fields, ({text}) => countTerms(text, contentTerms));
  const isSecret = field.fieldName === 'secrets';
  return {
    ...field,
    text: isSecret ? '' : sliceAtFirstTerm(field.text, contentTerms),
  };
};

export default getExcerpt;
