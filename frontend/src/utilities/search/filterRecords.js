import parseSearchQuery from './parseSearchQuery';
import {getSearchDocument, includesAllTerms} from './searchDocuments';

/**
 * Keeps the `records` whose text fields contain every term of `query`, in their
 * original order. A blank `query` returns `records` itself.
 */
const filterRecords = (entityType, records, query) => {
  const terms = parseSearchQuery(query);
  if (terms.length === 0) {
    return records;
  }
  return records.filter(record =>
    includesAllTerms(getSearchDocument(entityType, record).fullText, terms),
  );
};

export default filterRecords;
