import {StyleSheet} from 'react-native';
import {spacing} from '../tokens/spacing';

export default StyleSheet.create({
  codeGrid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: spacing.sm,
  },
  codeGroup: {
    minWidth: '40%',
    fontSize: 20,
    lineHeight: 28,
    letterSpacing: 3,
    fontVariant: ['tabular-nums'],
  },
});
