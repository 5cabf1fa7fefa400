import intersection from 'lodash/intersection';
import {DOCUMENT_TYPES} from './documentTypes';

// A file name has at most 255 bytes, and a code point takes up to four.
const MAX_FILE_TITLE_LENGTH = 50;
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;

/** Returns the argument of `fetchPdf`. A role prints through its scenario. */
export const buildPdfRequest = (entityType, record, options) => {
  const {documentType, factionId, includeFields, doubleSided, ...pageOptions} =
    options;
  const castQuery = {
    ...pageOptions,
    documentType,
    doubleSided,
    includeFields: intersection(
      includeFields,
      DOCUMENT_TYPES[documentType].optionalFields,
    ),
  };
  switch (entityType) {
    case 'scenarios':
      return {entityType, id: record.id, query: {...castQuery, factionId}};
    case 'roles':
      return {
        entityType: 'scenarios',
        id: record.scenarioId,
        query: {...castQuery, roleId: record.id},
      };
    default:
      return {entityType, id: record.id, query: pageOptions};
  }
};

export const buildPdfFileName = (title, documentName) => {
  const shortTitle = [...title].slice(0, MAX_FILE_TITLE_LENGTH).join('');
  const words = `${shortTitle} ${documentName}`.match(WORD_PATTERN);
  return `${words.join('-').toLowerCase()}.pdf`;
};
