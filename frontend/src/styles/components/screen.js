import {getSmallPhoneStyle} from '../base/breakpoints';
import createThemedStyles from '../createThemedStyles';
import {sizes, spacing} from '../tokens/spacing';

export default createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxScreenWidth,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.headerHeight,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    ...getSmallPhoneStyle({gap: spacing.xs}),
  },
  headerTitle: {flex: 1, marginLeft: spacing.xs},
  headerTitleText: getSmallPhoneStyle({fontSize: 17, lineHeight: 22}),
  headerBanner: {
    marginHorizontal: sizes.screenMargin,
    marginBottom: spacing.md,
  },
  bottomBar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },

  coverBar: {position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1},
  coverBarBackground: {
    position: 'absolute',
    inset: 0,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  hero: {
    gap: 2,
    marginHorizontal: -sizes.screenMargin,
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: spacing.md,
    backgroundColor: colors.coverShade,
  },
}));
