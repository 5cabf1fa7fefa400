import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import useStyles from '../../hooks/useStyles';
import segmentedControlStyles from '../../styles/components/segmentedControl';
import {durations} from '../../styles/tokens/motion';

const TIMING = {duration: durations.short};

/** The fill that slides behind the selected segment. */
const SegmentIndicator = ({x, width, variant}) => {
  const styles = useStyles(segmentedControlStyles);
  const positionStyle = useAnimatedStyle(() => ({
    left: withTiming(x, TIMING),
    width: withTiming(width, TIMING),
  }));
  return (
    <Animated.View style={[styles.indicator, styles[variant], positionStyle]} />
  );
};

export default SegmentIndicator;
