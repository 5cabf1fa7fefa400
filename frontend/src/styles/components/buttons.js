import {getSquareStyle} from '../base/surfaces';
import createThemedStyles from '../createThemedStyles';
import {radius, sizes, spacing} from '../tokens/spacing';

export const getFloatingButtonOffset = insets => ({
  bottom: insets.bottom + spacing.lg,
});

export default createThemedStyles(colors => ({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.4},
  invisible: {opacity: 0},

  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  compact: {minHeight: sizes.touchTarget, borderRadius: radius.pill},
  primary: {backgroundColor: colors.primary},
  secondary: {backgroundColor: colors.surfaceRaised},
  danger: {backgroundColor: colors.accentContainer},
  overlay: {backgroundColor: colors.coverControl},

  iconButton: getSquareStyle(sizes.touchTarget, radius.pill),
  linkButton: {flexDirection: 'row', alignItems: 'center', gap: 6},
  floatingButton: {
    ...getSquareStyle(sizes.floatingButton, 20),
    position: 'absolute',
    right: sizes.screenMargin,
    backgroundColor: colors.primary,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));
