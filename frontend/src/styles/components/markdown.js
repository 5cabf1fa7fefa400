import createThemedStyles from '../createThemedStyles';
import {getTintColor} from '../tokens/colors';
import {radius, spacing} from '../tokens/spacing';
import {fonts} from '../tokens/typography';

const HEADING_SCALES = [1.4, 1.2, 1.06];
const LINE_HEIGHT_SCALE = 1.56;

const getProseFont = ({isBold, isItalic}) => {
  if (isBold) {
    return isItalic ? fonts.proseBoldItalic : fonts.proseBold;
  }
  return isItalic ? fonts.proseItalic : fonts.prose;
};

/**
 * @typedef {object} TextFormat The formatting that a token inherits.
 * @property {number} fontSize
 * @property {string} color A colour token.
 * @property {boolean} [isBold]
 * @property {boolean} [isItalic]
 * @property {number} [headingDepth]
 */

/** @param {TextFormat} format */
export const getFontStyle = format => ({
  fontFamily: format.headingDepth ? fonts.display : getProseFont(format),
});

/** @param {TextFormat} format */
export const getParagraphStyle = format => {
  const scale = HEADING_SCALES[format.headingDepth - 1] ?? 1;
  const fontSize = Math.round(format.fontSize * scale);
  return {
    ...getFontStyle(format),
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_SCALE),
  };
};

export const getBlockGapStyle = fontSize => ({
  gap: Math.round(fontSize * 0.75),
});

/** Spare width goes to the columns whose text would otherwise wrap. */
export const getCellStyle = ({minWidth, fullWidth}, textAlign) => ({
  width: minWidth + 2 * spacing.sm,
  flexGrow: fullWidth - minWidth + 1,
  padding: spacing.sm,
  textAlign: textAlign ?? 'left',
});

export default createThemedStyles(colors => ({
  autoLink: {color: colors.accent},
  webLink: {color: colors.accent, textDecorationLine: 'underline'},
  strikethrough: {textDecorationLine: 'line-through'},
  inlineCode: {
    fontFamily: fonts.regular,
    backgroundColor: colors.surfaceRaised,
  },
  diceRoll: {
    fontFamily: fonts.semiBold,
    fontSize: 15,
    color: colors.highlight,
    backgroundColor: colors.highlightContainer,
    borderRadius: radius.badge,
  },

  codeBlock: {
    padding: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceRaised,
  },
  rule: {height: 1, marginVertical: spacing.sm, backgroundColor: colors.border},
  quote: {
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderLeftWidth: 3,
    borderColor: colors.highlight,
  },

  list: {gap: spacing.xs},
  listItem: {flexDirection: 'row', gap: spacing.sm},
  listMarker: {minWidth: spacing.md},

  // Translucent, because a table can stand on any container.
  table: {
    flexGrow: 0,
    borderWidth: 1,
    borderColor: getTintColor(colors.text),
    borderRadius: radius.field,
  },
  tableHeader: {
    flexDirection: 'row',
    backgroundColor: getTintColor(colors.textHint),
  },
  tableRow: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: getTintColor(colors.text),
  },
}));
