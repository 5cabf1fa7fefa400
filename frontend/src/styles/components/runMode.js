import createThemedStyles from '../createThemedStyles';
import {radius, spacing} from '../tokens/spacing';

export default createThemedStyles(colors => ({
  progress: {flexDirection: 'row', gap: spacing.xs},
  segment: {
    flex: 1,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  reachedSegment: {backgroundColor: colors.primary},
  swipeArea: {flex: 1, overflow: 'hidden'},
}));
