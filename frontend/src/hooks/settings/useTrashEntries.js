import {useFocusEffect} from '@react-navigation/native';
import unionBy from 'lodash/unionBy';
import {useCallback, useState} from 'react';
import {fetchTrashPage} from '../../services/trashService';
import useIsOffline from '../useIsOffline';

/** Loads "Recently deleted" on focus. `entries` is null until the first page. */
const useTrashEntries = () => {
  const isOffline = useIsOffline();
  const [{results, next}, setListing] = useState({results: null, next: null});
  const [error, setError] = useState(null);

  const reloadEntries = useCallback(() => {
    setError(null);
    return fetchTrashPage().then(setListing, setError);
  }, []);

  const appendPage = page =>
    setListing(listing => ({
      results: unionBy(listing.results, page.results, 'id'),
      next: page.next,
    }));

  useFocusEffect(
    useCallback(() => {
      if (!isOffline) {
        reloadEntries();
      }
    }, [isOffline, reloadEntries]),
  );

  return {
    entries: results,
    error,
    hasNextPage: Boolean(next),
    loadNextPage: () => fetchTrashPage(next).then(appendPage, setError),
    reloadEntries,
  };
};

export default useTrashEntries;
