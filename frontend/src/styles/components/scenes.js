import {getSquareStyle, getSurfaceStyle} from '../base/surfaces';
import createThemedStyles from '../createThemedStyles';
import {radius, sizes, spacing} from '../tokens/spacing';

const TAB_WIDTH = 128;

/** The distance from the start of one scene tab to the start of the next. */
export const SCENE_TAB_STRIDE = TAB_WIDTH + spacing.sm;

export default createThemedStyles(colors => ({
  number: {
    ...getSquareStyle(sizes.rowIcon, radius.field),
    backgroundColor: colors.accentContainer,
  },
  currentNumber: {backgroundColor: colors.primary},
  // The margin is inside the list, which would otherwise clip a lifted row.
  orderList: {flex: 1, marginHorizontal: -sizes.screenMargin},
  orderListContent: {
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.xs,
  },
  tabList: {flexGrow: 0, marginHorizontal: -sizes.screenMargin},
  tabListContent: {paddingHorizontal: sizes.screenMargin},
  tab: {
    ...getSurfaceStyle(colors, radius.field),
    flexGrow: 1,
    gap: 2,
    width: TAB_WIDTH,
    minHeight: 82,
    marginRight: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  selectedTab: {
    backgroundColor: colors.accentContainer,
    borderColor: colors.primary,
  },
}));
