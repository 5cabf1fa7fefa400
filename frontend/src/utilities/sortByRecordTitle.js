import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import {sortByTitle} from './sortRecords';

/** Sorts `items` by the title of the record that `getRecord(item)` returns. */
const sortByRecordTitle = (items, getRecord) => {
  const itemsByRecordId = groupBy(items, item => getRecord(item).id);
  return sortByTitle(uniq(items.map(getRecord))).flatMap(
    record => itemsByRecordId[record.id],
  );
};

export default sortByRecordTitle;
