import {useContext, useMemo} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import ScrollOffsetContext from '../context/ScrollOffsetContext';
import {getScrollContentStyle} from '../styles/base/insets';

/** Returns the props that the main scroll view of every screen shares. */
const useScreenScrollProps = () => {
  const insets = useSafeAreaInsets();
  const reportScrollOffset = useContext(ScrollOffsetContext);
  return useMemo(
    () => ({
      contentContainerStyle: getScrollContentStyle(insets),
      keyboardShouldPersistTaps: 'handled',
      keyboardDismissMode: 'on-drag',
      scrollEventThrottle: 16,
      onScroll: event => reportScrollOffset(event.nativeEvent.contentOffset.y),
    }),
    [insets, reportScrollOffset],
  );
};

export default useScreenScrollProps;
