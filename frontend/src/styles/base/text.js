import mapValues from 'lodash/mapValues';
import {Dimensions, StyleSheet} from 'react-native';
import createThemedStyles from '../createThemedStyles';
import {MAX_FONT_SCALE, typography} from '../tokens/typography';

/** Scales a width or a line count with the system's text size. */
export const scaleWithText = value =>
  Math.round(
    value * Math.min(Dimensions.get('window').fontScale, MAX_FONT_SCALE),
  );

export const textColorStyles = createThemedStyles(colors =>
  mapValues(colors, color => ({color})),
);

const text = StyleSheet.create({
  ...typography,
  centered: {textAlign: 'center'},
});

export default text;
