import useIndexedRecords from '../../hooks/search/useIndexedRecords';

/**
 * Builds the search index in the background, before the first search. As a
 * component, it spares its parent a render on every record change.
 */
const SearchIndexer = () => {
  useIndexedRecords();
  return null;
};

export default SearchIndexer;
