import getRecordTitle from './getRecordTitle';
import normalizeSearchText from './search/normalizeSearchText';
import parseSearchQuery from './search/parseSearchQuery';

/** Returns the records whose title or name contains every word of `query`. */
const filterByTitle = (records, query, getTitle = getRecordTitle) => {
  const terms = parseSearchQuery(query);
  if (terms.length === 0) {
    return records;
  }
  return records.filter(record => {
    const title = normalizeSearchText(getTitle(record));
    return terms.every(term => title.includes(term));
  });
};

export default filterByTitle;
