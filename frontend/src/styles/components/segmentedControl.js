import {getSmallPhoneStyle} from '../base/breakpoints';
import {getSurfaceStyle} from '../base/surfaces';
import createThemedStyles from '../createThemedStyles';
import {radius, sizes, spacing} from '../tokens/spacing';

export default createThemedStyles(colors => ({
  container: {...getSurfaceStyle(colors, radius.button), overflow: 'hidden'},
  content: {flexGrow: 1, paddingHorizontal: spacing.xs},
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: 11,
  },
  // Four tabs with icons fit a screen of 320 points in every language.
  iconSegment: {paddingHorizontal: 3},
  iconSegmentLabel: {fontSize: 12, ...getSmallPhoneStyle({fontSize: 11})},
  indicator: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    borderRadius: 10,
  },
  primary: {backgroundColor: colors.primary},
  secondary: {backgroundColor: colors.border},
}));
