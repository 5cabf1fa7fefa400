import {useEffect, useState} from 'react';

/**
 * Returns a prefix of `items` that grows by `batchSize` per frame, so that a
 * long text shows its start immediately and mounts the rest without blocking input.
 */
const useIncrementalList = (items, batchSize) => {
  const [visibleCount, setVisibleCount] = useState(batchSize);

  useEffect(() => {
    if (visibleCount >= items.length) {
      return undefined;
    }
    const frameId = requestAnimationFrame(() =>
      setVisibleCount(visibleCount + batchSize),
    );
    return () => cancelAnimationFrame(frameId);
  }, [batchSize, items.length, visibleCount]);

  return items.slice(0, visibleCount);
};

export default useIncrementalList;
