import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import useTheme from '../../../hooks/useTheme';

/** Darkens the lower part of a cover, so that text on it keeps its contrast. */
const CoverShade = () => {
  const {colors} = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.3" stopColor={colors.coverShade} stopOpacity={0} />
            <Stop offset="1" stopColor={colors.coverShade} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};

export default CoverShade;
