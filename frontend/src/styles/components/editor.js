import createThemedStyles from '../createThemedStyles';
import {spacing} from '../tokens/spacing';

export default createThemedStyles(colors => ({
  lockedFields: {pointerEvents: 'none'},
  conflictValue: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.background,
  },
}));
