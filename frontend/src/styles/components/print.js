import {StyleSheet} from 'react-native';
import {themeColors} from '../tokens/colors';
import {spacing} from '../tokens/spacing';

// A thumbnail shows paper, so its colours do not follow the theme.
const {light, dark} = themeColors;

export const thumbnailColors = {
  tint: light.accentContainer,
  accent: light.primary,
  heading: light.text,
  line: dark.textSubtle,
};

export default StyleSheet.create({
  thumbnail: {
    width: 62,
    height: 86,
    borderRadius: spacing.xs,
    borderWidth: 1,
    borderColor: light.border,
    backgroundColor: light.surface,
  },
  summaryText: {flex: 1, alignItems: 'flex-start', gap: spacing.xs},
});
