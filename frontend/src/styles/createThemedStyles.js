import mapValues from 'lodash/mapValues';
import {StyleSheet} from 'react-native';
import {themeColors} from './tokens/colors';

/** Builds one style sheet per theme. Components read it with `useStyles`. */
const createThemedStyles = defineStyles =>
  mapValues(themeColors, colors => StyleSheet.create(defineStyles(colors)));

export default createThemedStyles;
