import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import {useCallback, useMemo} from 'react';
import {
  filterItemsByTags,
  getTagsByFrequency,
} from '../../utilities/library/itemTags';
import {ITEM_TYPES} from '../../utilities/library/itemTypes';
import filterRecords from '../../utilities/search/filterRecords';
import useTrailingValue from '../useTrailingValue';

export const EMPTY_ITEM_FILTER = {query: '', type: null, tags: []};

// A rarer tag is offered once typing or another tag has narrowed the list.
const MAX_OFFERED_TAG_COUNT = 30;

/** Filters library `items` by text, type and tags, keeping their order. */
const useItemFilter = (items, filter, onFilterChange) => {
  const {query, type, tags} = useTrailingValue(filter);

  const matchingItems = useMemo(() => {
    const typeItems = type ? items.filter(item => item.type === type) : items;
    return filterRecords(
      'libraryItems',
      filterItemsByTags(typeItems, tags),
      query,
    );
  }, [items, query, tags, type]);

  const offeredTypes = useMemo(
    () =>
      ITEM_TYPES.filter(itemType => items.some(item => item.type === itemType)),
    [items],
  );

  // The order comes from all items, so that it is stable while the filter changes.
  const allTags = useMemo(() => getTagsByFrequency(items), [items]);
  const offeredTags = useMemo(() => {
    const matchingTags = getTagsByFrequency(matchingItems).slice(
      0,
      MAX_OFFERED_TAG_COUNT,
    );
    return sortBy(union(tags, matchingTags), tag => allTags.indexOf(tag));
  }, [allTags, matchingItems, tags]);

  const updateFilter = useCallback(
    changes => onFilterChange(current => ({...current, ...changes})),
    [onFilterChange],
  );

  return {
    matchingItems,
    offeredTypes,
    offeredTags,
    updateFilter,
    clearFilter: () => onFilterChange(EMPTY_ITEM_FILTER),
  };
};

export default useItemFilter;
