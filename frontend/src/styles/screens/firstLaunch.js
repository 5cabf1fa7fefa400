import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../tokens/spacing';

export default StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    minHeight: 280,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
  },
  form: {
    alignSelf: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: sizes.maxColumnWidth,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
  },
  startButton: {marginTop: spacing.md},
});
