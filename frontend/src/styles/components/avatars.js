import {getSquareStyle} from '../base/surfaces';
import createThemedStyles from '../createThemedStyles';
import {getTintColor} from '../tokens/colors';
import {radius} from '../tokens/spacing';

export const getAvatarStyle = (size, color) => ({
  ...getSquareStyle(size, radius.pill),
  backgroundColor: getTintColor(color),
  borderColor: color,
  borderWidth: 1,
});

export const getTileStyle = size => getSquareStyle(size, size * 0.28);

export const getInitialsStyle = fontSize => ({
  fontSize,
  lineHeight: fontSize * 1.3,
});

export default createThemedStyles(colors => ({
  accent: {backgroundColor: colors.accentContainer},
  highlight: {backgroundColor: colors.highlightContainer},
  shieldInitial: {position: 'absolute', paddingBottom: 2},
  cover: {overflow: 'hidden', backgroundColor: colors.coverShade},
}));
