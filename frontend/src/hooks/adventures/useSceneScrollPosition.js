import debounce from 'lodash/debounce';
import {useEffect, useMemo, useRef} from 'react';
import usePreference from '../usePreference';

const STORE_DELAY_MS = 200;

/** Returns ScrollView props that store a scene's offset and restore it on mount. */
const useSceneScrollPosition = (adventureId, sceneIndex) => {
  const [position, setPosition] = usePreference(
    `sceneScrollPosition:${adventureId}`,
    null,
  );
  const scrollViewRef = useRef(null);
  const offsetToRestore = useRef(
    position?.sceneIndex === sceneIndex ? position.offset : 0,
  );
  const storeOffset = useMemo(
    () => debounce(offset => setPosition({sceneIndex, offset}), STORE_DELAY_MS),
    [sceneIndex, setPosition],
  );

  useEffect(() => storeOffset.flush, [storeOffset]);

  const stopRestoring = () => {
    offsetToRestore.current = 0;
  };

  // A long text mounts in batches, so the offset may need several attempts.
  const restoreOffset = () => {
    if (offsetToRestore.current > 0) {
      scrollViewRef.current.scrollTo({
        y: offsetToRestore.current,
        animated: false,
      });
    }
  };

  const handleScroll = ({nativeEvent: {contentOffset}}) => {
    if (contentOffset.y >= offsetToRestore.current) {
      stopRestoring();
    }
    storeOffset(contentOffset.y);
  };

  return {
    ref: scrollViewRef,
    onContentSizeChange: restoreOffset,
    onScroll: handleScroll,
    onScrollBeginDrag: stopRestoring,
  };
};

export default useSceneScrollPosition;
