import {StyleSheet} from 'react-native';
import {spacing} from '../tokens/spacing';

export default StyleSheet.create({
  codeGrid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 0,
    rowGap: spacing.md,
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.sm,
  },
  codeGroup: {
    minWidth: '19%',
    fontVariant: ['tabular-nums'],
  },
});
