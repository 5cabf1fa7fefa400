import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../tokens/spacing';

export default StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: sizes.screenMargin,
    paddingBottom: spacing.xs,
    marginTop: -spacing.xs,
  },
  factionChips: {
    gap: spacing.sm,
    paddingLeft: sizes.screenMargin,
    paddingVertical: spacing.sm,
  },
  directionFields: {gap: spacing.md, paddingBottom: spacing.lg},
});
