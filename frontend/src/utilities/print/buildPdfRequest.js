import intersection from 'lodash/intersection';
import {DOCUMENT_TYPES} from './documentTypes';

/** Returns the argument of `fetchPdf`. A role prints through its scenario. */
const buildPdfRequest = (entityType, record, options) => {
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

export default buildPdfRequest;
