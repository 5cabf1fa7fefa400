import orderBy from 'lodash/orderBy';

/** Returns the distinct tags of `items`, the most frequent first. */
export const getTagsByFrequency = items => {
  const countsByTag = new Map();
  items
    .flatMap(item => item.tags)
    .forEach(tag => countsByTag.set(tag, (countsByTag.get(tag) ?? 0) + 1));
  return orderBy(
    [...countsByTag.keys()],
    [tag => countsByTag.get(tag), tag => tag.toLowerCase()],
    ['desc', 'asc'],
  );
};

/** Keeps the `items` that have every one of `tags`. */
export const filterItemsByTags = (items, tags) =>
  items.filter(item => tags.every(tag => item.tags.includes(tag)));
