import createThemedStyles from '../createThemedStyles';
import {spacing} from '../tokens/spacing';

export default createThemedStyles(() => ({
  partText: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
}));
