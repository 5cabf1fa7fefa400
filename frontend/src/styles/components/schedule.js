import {getSurfaceStyle} from '../base/surfaces';
import createThemedStyles from '../createThemedStyles';
import {radius, spacing} from '../tokens/spacing';

export default createThemedStyles(colors => ({
  clockCard: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
    columnGap: 0,
  },
  clockControls: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: 'auto',
  },
  row: {flexDirection: 'row', gap: spacing.xs},
  timeColumn: {minWidth: 46, paddingTop: spacing.md, paddingRight: spacing.xs},
  entry: {
    ...getSurfaceStyle(colors, 0),
    flex: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 0,
  },
  firstEntry: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastEntry: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  currentEntry: {
    backgroundColor: colors.accentContainer,
    borderColor: colors.primary,
  },
}));
