import {getSquareStyle} from '../base/surfaces';
import createThemedStyles from '../createThemedStyles';
import {radius, sizes, spacing} from '../tokens/spacing';

export default createThemedStyles(colors => ({
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
    paddingBottom: spacing.xxl,
  },
  fontSizeBar: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: sizes.maxColumnWidth,
    paddingHorizontal: sizes.touchTarget,
    paddingTop: spacing.md,
  },
  fontSizeButton: {
    ...getSquareStyle(sizes.touchTarget, radius.pill),
    backgroundColor: colors.surfaceRaised,
  },
  smallLetter: {fontSize: 14},
  largeLetter: {fontSize: 22},
}));
