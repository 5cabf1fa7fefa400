import {getSquareStyle} from '../base/surfaces';
import createThemedStyles from '../createThemedStyles';
import {radius, sizes, spacing} from '../tokens/spacing';

export const getFactionBarSegmentStyle = (roleCount, backgroundColor) => ({
  flex: roleCount,
  borderRadius: radius.pill,
  backgroundColor,
});

export default createThemedStyles(colors => ({
  factionBar: {flexDirection: 'row', gap: 2, height: 6, overflow: 'hidden'},
  listActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xl,
  },
  swatch: {
    ...getSquareStyle(sizes.touchTarget, radius.pill),
    borderWidth: 3,
    borderColor: colors.background,
  },
  selectedSwatch: {borderColor: colors.text},
}));
