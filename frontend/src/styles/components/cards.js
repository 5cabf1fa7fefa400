import {getSurfaceStyle} from '../base/surfaces';
import createThemedStyles from '../createThemedStyles';
import {radius, spacing} from '../tokens/spacing';

export default createThemedStyles(colors => ({
  card: {...getSurfaceStyle(colors), gap: spacing.sm, padding: spacing.lg},
  accent: {backgroundColor: colors.accentContainer},
  highlight: {backgroundColor: colors.highlightContainer},

  statCard: {
    flex: 1,
    gap: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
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
