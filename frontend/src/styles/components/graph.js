import {getSurfaceStyle} from '../base/surfaces';
import createThemedStyles from '../createThemedStyles';
import {sizes, spacing} from '../tokens/spacing';

export default createThemedStyles(colors => ({
  container: {flex: 1, gap: spacing.md, paddingHorizontal: sizes.screenMargin},
  canvas: {...getSurfaceStyle(colors), flex: 1, overflow: 'hidden'},
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  drawing: {flexShrink: 0, pointerEvents: 'none'},
  footerBesideButton: {marginRight: sizes.floatingButton + spacing.md},
  zoomButtons: {flexDirection: 'row'},
}));
