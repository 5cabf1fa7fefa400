import {getSquareStyle, getSurfaceStyle} from '../base/surfaces';
import {scaleWithText} from '../base/text';
import createThemedStyles from '../createThemedStyles';
import {radius, spacing} from '../tokens/spacing';

export default createThemedStyles(colors => ({
  // At large text sizes, a wide accessory wraps below the content.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minWidth: scaleWithText(120),
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  accessory: {
    marginLeft: -spacing.sm,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },

  group: {...getSurfaceStyle(colors), overflow: 'hidden'},
  divider: {height: 1, backgroundColor: colors.border},

  groupedRow: {
    ...getSurfaceStyle(colors, 0),
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  firstGroupedRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastGroupedRow: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },

  reorderableRow: {...getSurfaceStyle(colors), marginBottom: spacing.sm},
  draggedRow: {
    backgroundColor: colors.surfaceRaised,
    borderColor: colors.accent,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },

  selectionMark: {
    ...getSquareStyle(22, radius.pill),
    borderWidth: 2,
    borderColor: colors.textHint,
  },
  squareSelectionMark: {borderRadius: 6},
  selectedMark: {backgroundColor: colors.accent, borderColor: colors.accent},
}));
