import {memo, useId, useMemo} from 'react';
import {View} from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import useStyles from '../../../hooks/useStyles';
import useTheme from '../../../hooks/useTheme';
import avatarStyles from '../../../styles/components/avatars';
import {getCoverColors} from '../../../styles/tokens/colors';
import createCoverScene, {
  BRAND_SCENE,
  SCENE_HEIGHT,
  SCENE_WIDTH,
} from '../../../utilities/covers/createCoverScene';

const FULL_VIEW_BOX = `0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`;
const BANNER_VIEW_BOX = `0 34 ${SCENE_WIDTH} 134`;

/**
 * The night scene of a record, or the brand's without a `recordId`. `style`
 * gives its size. `isBanner` crops sky and ground for a low, wide frame.
 */
const Cover = ({recordId, isBanner = false, style}) => {
  const styles = useStyles(avatarStyles);
  const {colors} = useTheme();
  const gradientId = useId();
  const {hue, moon, starsPath, layerPaths} = useMemo(
    () => (recordId ? createCoverScene(recordId) : BRAND_SCENE),
    [recordId],
  );
  const {zenith, horizon, layers} = getCoverColors(hue);

  return (
    <View aria-hidden style={[styles.cover, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={isBanner ? BANNER_VIEW_BOX : FULL_VIEW_BOX}
        preserveAspectRatio="xMidYMid slice">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.05" stopColor={zenith} />
            <Stop offset="0.6" stopColor={horizon} />
          </LinearGradient>
        </Defs>
        <Rect
          width={SCENE_WIDTH}
          height={SCENE_HEIGHT}
          fill={`url(#${gradientId})`}
        />
        <G fill={colors.moon}>
          <Path d={starsPath} opacity={0.6} />
          <Circle
            cx={moon.x}
            cy={moon.y}
            r={moon.radius * 1.7}
            opacity={0.13}
          />
          <Circle cx={moon.x} cy={moon.y} r={moon.radius} />
        </G>
        {layerPaths.map((path, index) => (
          <Path key={index} d={path} fill={layers[index]} />
        ))}
      </Svg>
    </View>
  );
};

export default memo(Cover);
