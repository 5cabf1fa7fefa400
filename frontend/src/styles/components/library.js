import {StyleSheet} from 'react-native';
import {spacing} from '../tokens/spacing';

export default StyleSheet.create({
  // Wide enough that the hitSlop areas of two link buttons do not overlap.
  sectionActions: {flexDirection: 'row', gap: spacing.xl},
});
