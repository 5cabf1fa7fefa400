import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {durations} from '../../styles/tokens/motion';
import Icon from './Icon';

const TIMING = {duration: durations.short};

/** A chevron that turns when its section opens or closes. */
const CollapseChevron = ({isCollapsed}) => {
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{rotate: withTiming(isCollapsed ? '180deg' : '0deg', TIMING)}],
  }));
  return (
    <Animated.View style={rotationStyle}>
      <Icon name="chevron-up" size={12} color="textSubtle" />
    </Animated.View>
  );
};

export default CollapseChevron;
