import {getSurfaceStyle} from '../base/surfaces';
import createThemedStyles from '../createThemedStyles';
import {sizes, spacing} from '../tokens/spacing';

export default createThemedStyles(colors => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: sizes.screenMargin,
    paddingBottom: spacing.sm,
  },
  // Offsets the negative margins of ChipRow, which then ends at the view switch.
  factionChips: {flex: 1, paddingHorizontal: sizes.screenMargin},
  container: {flex: 1, gap: spacing.md, paddingHorizontal: sizes.screenMargin},
  canvas: {...getSurfaceStyle(colors), flex: 1, overflow: 'hidden'},
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  drawing: {flexShrink: 0, pointerEvents: 'none', userSelect: 'none'},
  footerBesideButton: {marginRight: sizes.floatingButton + spacing.md},
  zoomButtons: {flexDirection: 'row'},
}));
