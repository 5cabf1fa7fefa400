import createThemedStyles from '../createThemedStyles';
import {radius, sizes, spacing} from '../tokens/spacing';

export default createThemedStyles(colors => ({
  modal: {margin: 0},
  container: {flex: 1, justifyContent: 'flex-end'},
  gestureRoot: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxSheetWidth,
  },
  tallGestureRoot: {flexBasis: 640},
  // The second tap of a double tap must not repeat the action that closed the sheet.
  closing: {pointerEvents: 'box-only'},
  panel: {
    flexGrow: 1,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  handleButton: {
    alignSelf: 'center',
    paddingHorizontal: spacing.xxl,
    paddingTop: 10,
    paddingBottom: spacing.md,
  },
  handle: {
    width: 40,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: spacing.md,
  },
  content: {gap: spacing.md, paddingHorizontal: sizes.screenMargin},
  footer: {
    gap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.md,
  },
}));
