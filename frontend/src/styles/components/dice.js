import {getSurfaceStyle} from '../base/surfaces';
import createThemedStyles from '../createThemedStyles';
import {radius, spacing} from '../tokens/spacing';

export default createThemedStyles(colors => ({
  result: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 132,
  },
  die: {
    ...getSurfaceStyle(colors, radius.button),
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.xs,
    minWidth: '22%',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    backgroundColor: colors.surfaceRaised,
  },
  stepperValue: {minWidth: 44},
}));
