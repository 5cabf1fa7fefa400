import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../tokens/spacing';

export default StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: sizes.screenMargin,
    paddingBottom: spacing.sm,
  },
  // Offsets the negative margins of ChipRow, which then ends at the view switch.
  factionChips: {flex: 1, paddingHorizontal: sizes.screenMargin},
  directionFields: {gap: spacing.md, paddingBottom: spacing.lg},
});
