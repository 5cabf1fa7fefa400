import {StyleSheet} from 'react-native';
import {spacing} from '../tokens/spacing';

export default StyleSheet.create({
  avatars: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  cardFooter: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  partText: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
});
