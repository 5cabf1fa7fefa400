import {useCallback, useState} from 'react';

/** The scroll offset at which a detail screen's title reaches its header. */
const COLLAPSE_OFFSET = 36;

/** `handleScrollOffset` is the value for ScrollOffsetContext. */
const useHeaderCollapse = () => {
  const [isCollapsed, setIsCollapsed] = useState(false);
  const handleScrollOffset = useCallback(
    offset => setIsCollapsed(offset > COLLAPSE_OFFSET),
    [],
  );
  return {isCollapsed, handleScrollOffset};
};

export default useHeaderCollapse;
