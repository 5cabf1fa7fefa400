import {View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {logoColors} from '../../styles/tokens/colors';

const Logo = ({size}) => (
  <View aria-hidden>
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={26} fill={logoColors.background} />
      <Circle cx={48} cy={53} r={31} fill={logoColors.glow} opacity={0.14} />
      <G stroke={logoColors.frame} strokeWidth={3.5} strokeLinejoin="round">
        <Circle cx={48} cy={20} r={6} fill="none" />
        <Path d="M41 26h14l9 9H32z" fill={logoColors.frame} strokeWidth={3} />
        <Path d="M34 36h28l4 15-8 21H38l-8-21z" fill={logoColors.glass} />
      </G>
      <Path
        d="M48 42c1 6 8 9 8 16a8 8 0 0 1-16 0c0-3 1.5-5 3-7 .6 2 1.5 3 2.5 3.5C45 50 46 45 48 42z"
        fill={logoColors.flame}
      />
      <Rect
        x={34}
        y={73}
        width={28}
        height={7}
        rx={3}
        fill={logoColors.frame}
      />
    </Svg>
  </View>
);

export default Logo;
