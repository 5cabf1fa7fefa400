import {getSurfaceStyle} from '../base/surfaces';
import createThemedStyles from '../createThemedStyles';
import {radius, sizes, spacing} from '../tokens/spacing';
import {fonts, typography} from '../tokens/typography';

// iOS misplaces the text of a single-line input that has a lineHeight.
const inputFont = {fontFamily: fonts.regular, fontSize: 16};

export default createThemedStyles(colors => ({
  field: {gap: 6},
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  visibility: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  input: {
    ...getSurfaceStyle(colors, radius.field),
    ...inputFont,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    color: colors.text,
  },
  multilineInput: {
    minHeight: 72,
    maxHeight: 300,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  tallInput: {minHeight: 140},
  focused: {borderColor: colors.accent},
  // The focus border is red too, so the fill marks the error.
  invalid: {borderColor: colors.error, backgroundColor: colors.accentContainer},

  searchField: {
    ...getSurfaceStyle(colors, radius.field),
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.touchTarget + 2,
    paddingLeft: 14,
  },
  searchInput: {
    ...inputFont,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.text,
  },

  formattingBar: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    paddingHorizontal: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
