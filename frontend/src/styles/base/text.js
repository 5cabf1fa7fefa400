import mapValues from 'lodash/mapValues';
import {StyleSheet} from 'react-native';
import createThemedStyles from '../createThemedStyles';
import {typography} from '../tokens/typography';

export const textColorStyles = createThemedStyles(colors =>
  mapValues(colors, color => ({color})),
);

const text = StyleSheet.create({
  ...typography,
  centered: {textAlign: 'center'},
});

export default text;
