import {useEffect, useState} from 'react';

/**
 * Follows `value` in a later render, so that an input updates before its list
 * and queued keystrokes share one list update.
 *
 * Unlike with useDeferredValue, no event can interrupt that render.
 * FlashList needs this: it drops the layouts of removed rows while it renders,
 * and throws if one of those rows reports its size before the commit.
 */
const useTrailingValue = (value, initialValue = value) => {
  const [trailingValue, setTrailingValue] = useState(initialValue);
  useEffect(() => {
    const timeoutId = setTimeout(() => setTrailingValue(value));
    return () => clearTimeout(timeoutId);
  }, [value]);
  return trailingValue;
};

export default useTrailingValue;
