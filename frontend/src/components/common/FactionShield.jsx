import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import useStyles from '../../hooks/useStyles';
import useTheme from '../../hooks/useTheme';
import avatarStyles, {
  getInitialsStyle,
  getTileStyle,
} from '../../styles/components/avatars';
import {sizes} from '../../styles/tokens/spacing';
import getInitials from '../../utilities/getInitials';
import isDarkColor from '../../utilities/isDarkColor';
import AppText from './AppText';

const SHIELD_PATH = 'M20 3l15 4.5V19c0 9-6 15-15 18.5C11 34 5 28 5 19V7.5z';

/** A shield with the faction's initial; neutral without a `faction`. */
const FactionShield = ({faction, size = sizes.rowIcon}) => {
  const styles = useStyles(avatarStyles);
  const {colors} = useTheme();
  const color = faction?.colour ?? colors.textHint;
  const [initial] = getInitials(faction?.name ?? '');
  return (
    <View aria-hidden style={getTileStyle(size)}>
      <Svg width={size} height={size} viewBox="0 0 40 40">
        <Path d={SHIELD_PATH} fill={color} />
      </Svg>
      <AppText
        variant="heading"
        color={isDarkColor(color) ? 'onCover' : 'coverShade'}
        allowFontScaling={false}
        style={[styles.shieldInitial, getInitialsStyle(size * 0.42)]}>
        {initial}
      </AppText>
    </View>
  );
};

export default FactionShield;
