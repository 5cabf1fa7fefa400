import {getSmallPhoneStyle} from '../base/breakpoints';
import {getSquareStyle, getSurfaceStyle} from '../base/surfaces';
import createThemedStyles from '../createThemedStyles';
import {radius, sizes, spacing} from '../tokens/spacing';

export const getProgressWidthStyle = fraction => ({
  width: `${Math.round(fraction * 100)}%`,
});

export default createThemedStyles(colors => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
  },
  noticeText: {flex: 1, alignItems: 'flex-start', gap: 6},
  highlight: {backgroundColor: colors.highlightContainer},
  error: {backgroundColor: colors.accentContainer},
  neutral: {backgroundColor: colors.surfaceRaised},

  offlineBanner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
    backgroundColor: colors.highlightContainer,
  },

  emptyState: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: sizes.maxColumnWidth,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.lg,
    ...getSmallPhoneStyle({paddingTop: spacing.sm}),
  },
  emptyIllustration: {
    width: 160,
    height: 176,
    marginBottom: spacing.sm,
    borderRadius: radius.card,
    borderTopLeftRadius: 80,
    borderTopRightRadius: 80,
    ...getSmallPhoneStyle({width: 112, height: 112, marginBottom: 0}),
  },
  emptyActions: {alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.sm},

  skeletonRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
  },
  skeletonAvatar: {
    ...getSquareStyle(sizes.rowIcon, radius.pill),
    backgroundColor: colors.surfaceRaised,
  },
  skeletonLine: {
    width: '80%',
    height: 12,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceRaised,
  },
  shortSkeletonLine: {width: '45%'},

  progressTrack: {
    height: 4,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  progressFill: {height: '100%', backgroundColor: colors.highlight},

  toast: {
    ...getSurfaceStyle(colors, radius.button),
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: '90%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderColor: colors.textHint,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
}));
