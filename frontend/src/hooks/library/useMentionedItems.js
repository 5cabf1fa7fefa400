import differenceBy from 'lodash/differenceBy';
import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';
import {useDeferredValue, useMemo} from 'react';
import {
  createLinkIndex,
  findAutoLinks,
} from '../../utilities/markdown/autoLinks';
import {getContentFields} from '../../utilities/search/searchDocuments';
import useIncrementalList from '../markdown/useIncrementalList';
import useRecordList from '../useRecordList';

const FIELD_BATCH_SIZE = 4;

/**
 * Returns the library items that the text of `adventure` names and that are not
 * among `linkedItems`. The scan starts after the first render and covers a few
 * scenes per frame.
 */
const useMentionedItems = (adventure, linkedItems) => {
  const items = useDeferredValue(useRecordList('libraryItems'), []);
  const fields = useIncrementalList(
    getContentFields('adventures', adventure),
    FIELD_BATCH_SIZE,
  );

  const findItems = useMemo(() => {
    // Linked items come first, so that an item of the same name is not offered.
    const linkIndex = createLinkIndex(
      [...linkedItems, ...items].map(record => ({
        entityType: 'libraryItems',
        record,
      })),
    );
    return memoize(text =>
      findAutoLinks(text, linkIndex).map(link => link.target.record),
    );
  }, [items, linkedItems]);

  const mentionedItems = uniq(fields.flatMap(field => findItems(field.text)));
  return differenceBy(mentionedItems, linkedItems, 'id');
};

export default useMentionedItems;
