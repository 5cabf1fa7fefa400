import {getSmallPhoneStyle} from '../base/breakpoints';
import {getSurfaceStyle} from '../base/surfaces';
import {scaleWithText} from '../base/text';
import createThemedStyles from '../createThemedStyles';
import {radius, spacing} from '../tokens/spacing';

export default createThemedStyles(colors => ({
  card: {...getSurfaceStyle(colors), gap: spacing.sm, padding: spacing.lg},
  accent: {backgroundColor: colors.accentContainer},
  highlight: {backgroundColor: colors.highlightContainer},

  // Three fit a row of 320 points, and wrap when the text is larger.
  statCard: {
    flexGrow: 1,
    flexBasis: scaleWithText(88),
    gap: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    // An equal third would break a label such as "Beziehungen" mid-word.
    ...getSmallPhoneStyle({
      flexBasis: 'auto',
      minWidth: scaleWithText(72),
      paddingHorizontal: spacing.sm,
    }),
  },

  coverCard: {gap: 0, padding: 0, overflow: 'hidden'},
  coverCardImage: {height: 92},
  coverCardText: {gap: 2, padding: spacing.lg, paddingTop: spacing.md},

  sectionHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 24,
  },
}));
