import getRecordTitle from './getRecordTitle';
import normalizeSearchText from './search/normalizeSearchText';

/** Returns the records whose title or name contains every word of `query`. */
const filterByTitle = (records, query) => {
  const words = normalizeSearchText(query).match(/\S+/g);
  if (!words) {
    return records;
  }
  return records.filter(record => {
    const title = normalizeSearchText(getRecordTitle(record));
    return words.every(word => title.includes(word));
  });
};

export default filterByTitle;
