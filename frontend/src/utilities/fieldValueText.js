import isPlainObject from 'lodash/isPlainObject';
import truncate from 'lodash/truncate';
import {validate as isUuid} from 'uuid';
import {findRecordById} from './entityTypes';
import getRecordTitle from './getRecordTitle';

const EXCERPT_LENGTH = 240;
const EXCERPT_CONTEXT_LENGTH = 60;

const findRecordTitle = (recordMaps, id) => {
  const record = findRecordById(recordMaps, id);
  return record ? (getRecordTitle(record) ?? '') : '';
};

/** Renders any field value as text. An id becomes the title of its record. */
export const formatFieldValue = (value, {recordMaps, t}) => {
  const formatItem = item => formatFieldValue(item, {recordMaps, t});
  if (Array.isArray(value)) {
    return value
      .map(formatItem)
      .join(value.some(isPlainObject) ? '\n\n' : ', ');
  }
  if (isPlainObject(value)) {
    return Object.values(value).map(formatItem).join('\n');
  }
  if (typeof value === 'boolean') {
    return value ? t('editor.yes') : t('editor.no');
  }
  return isUuid(value)
    ? findRecordTitle(recordMaps, value)
    : String(value ?? '');
};

/** Shortens `text` to the part where it first differs from `otherText`. */
export const getDifferenceExcerpt = (text, otherText) => {
  let index = 0;
  while (index < text.length && text[index] === otherText[index]) {
    index += 1;
  }
  const startIndex = Math.max(0, index - EXCERPT_CONTEXT_LENGTH);
  const excerpt = truncate(text.slice(startIndex), {
    length: EXCERPT_LENGTH,
    omission: '…',
  });
  return startIndex > 0 ? `…${excerpt}` : excerpt;
};
