import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../tokens/spacing';

const layout = StyleSheet.create({
  fill: {flex: 1},
  grow: {flexGrow: 1},
  fullWidth: {width: '100%'},
  shrink: {flexShrink: 1},
  centered: {alignItems: 'center', justifyContent: 'center'},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  wideRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  wrapRow: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  tightStack: {gap: spacing.sm},
  stack: {gap: spacing.md},
  looseStack: {gap: spacing.lg},
  /** Controls that stay fixed between a screen's header and its list. */
  toolbar: {
    gap: spacing.md,
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: spacing.md,
  },
  /** The header of a virtualized list, whose content has no `gap`. */
  listHeader: {gap: spacing.md, paddingBottom: spacing.md},
  listItem: {paddingBottom: spacing.md},
});

export default layout;
