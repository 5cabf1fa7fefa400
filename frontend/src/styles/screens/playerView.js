import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../tokens/spacing';

export default StyleSheet.create({
  content: {
    gap: spacing.lg,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.xl,
  },
  heading: {alignItems: 'center', gap: spacing.sm},
});
