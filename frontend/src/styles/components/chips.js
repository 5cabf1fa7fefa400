import {getSquareStyle} from '../base/surfaces';
import createThemedStyles from '../createThemedStyles';
import {radius, sizes, spacing} from '../tokens/spacing';

export default createThemedStyles(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 34,
    maxWidth: 260,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
  },
  selectedChip: {
    backgroundColor: colors.accentContainer,
    borderColor: colors.primary,
  },
  // The vertical padding keeps each chip's hitSlop inside the scroll view.
  scrollRow: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -sizes.screenMargin,
    marginVertical: -5,
  },
  scrollRowContent: {
    gap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: 5,
  },
  dot: getSquareStyle(9, radius.pill),

  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.badge,
  },
  neutral: {backgroundColor: colors.surfaceRaised},
  highlight: {backgroundColor: colors.highlightContainer},
  accent: {backgroundColor: colors.accentContainer},
}));
