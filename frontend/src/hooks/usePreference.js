import {useCallback, useState} from 'react';
import {useSelector, useStore} from 'react-redux';
import {selectPreference, setPreference} from '../store/preferencesSlice';

/**
 * Like useState, for a JSON value that is stored on the device under `key`.
 * As in useState, only the first `defaultValue` counts.
 */
const usePreference = (key, defaultValue) => {
  const store = useStore();
  const [initialValue] = useState(defaultValue);
  const selectValue = useCallback(
    state => selectPreference(state, key) ?? initialValue,
    [key, initialValue],
  );

  const setValue = useCallback(
    update => {
      const value =
        typeof update === 'function'
          ? update(selectValue(store.getState()))
          : update;
      store.dispatch(setPreference(key, value));
    },
    [key, selectValue, store],
  );

  return [useSelector(selectValue), setValue];
};

export default usePreference;
