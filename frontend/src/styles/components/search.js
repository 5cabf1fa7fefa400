import createThemedStyles from '../createThemedStyles';
import {spacing} from '../tokens/spacing';
import {fonts} from '../tokens/typography';

export default createThemedStyles(colors => ({
  match: {
    fontFamily: fonts.semiBold,
    color: colors.highlight,
    backgroundColor: colors.highlightContainer,
  },
  groupHeader: {paddingBottom: spacing.sm},
}));
