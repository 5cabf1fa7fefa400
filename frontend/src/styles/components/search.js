import createThemedStyles from '../createThemedStyles';
import {fonts} from '../tokens/typography';

export default createThemedStyles(colors => ({
  match: {
    fontFamily: fonts.semiBold,
    color: colors.highlight,
    backgroundColor: colors.highlightContainer,
  },
}));
