import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import useStyles from '../../hooks/useStyles';
import layout from '../../styles/base/layout';
import runModeStyles from '../../styles/components/runMode';
import {durations} from '../../styles/tokens/motion';

// Above the platforms' touch slop, so that a wide table scrolls instead.
const ACTIVATION_DISTANCE = 24;
const MAX_VERTICAL_DISTANCE = 16;
const SWIPE_DISTANCE = 56;
const DRAG_FACTOR = 0.4;

/** Follows a horizontal swipe. Omit a callback to ignore its direction. */
const SwipeArea = ({onSwipeLeft, onSwipeRight, children}) => {
  const styles = useStyles(runModeStyles);
  const translateX = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{translateX: translateX.get()}],
  }));

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-MAX_VERTICAL_DISTANCE, MAX_VERTICAL_DISTANCE])
    .onUpdate(({translationX}) => translateX.set(translationX * DRAG_FACTOR))
    .onEnd(({translationX}, isCompleted) => {
      translateX.set(withTiming(0, {duration: durations.short}));
      if (isCompleted && Math.abs(translationX) > SWIPE_DISTANCE) {
        const onSwipe = translationX < 0 ? onSwipeLeft : onSwipeRight;
        onSwipe?.();
      }
    });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={styles.swipeArea}>
        <Animated.View style={[layout.fill, dragStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

export default SwipeArea;
