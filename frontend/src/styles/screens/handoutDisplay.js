import createThemedStyles from '../createThemedStyles';
import {radius, sizes, spacing} from '../tokens/spacing';

export const HANDOUT_FONT_SIZE = 18;

export default createThemedStyles(colors => ({
  content: {flexGrow: 1, padding: sizes.screenMargin},
  page: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
    borderWidth: 1,
    borderColor: colors.highlight,
    borderRadius: radius.card,
    backgroundColor: colors.highlightContainer,
  },
  ornament: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.md,
  },
  ornamentLine: {width: 48, height: 1, backgroundColor: colors.highlight},
}));
