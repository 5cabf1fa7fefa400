import {View} from 'react-native';
import useTheme from '../../hooks/useTheme';
import {
  getAvatarStyle,
  getInitialsStyle,
} from '../../styles/components/avatars';
import {sizes} from '../../styles/tokens/spacing';
import getInitials from '../../utilities/getInitials';
import AppText from './AppText';

/** Initials in a ring. `color` is a hex value; the default is neutral. */
const Avatar = ({name, color, size = sizes.rowIcon}) => {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={getAvatarStyle(size, color ?? colors.textHint)}>
      <AppText
        variant="label"
        allowFontScaling={false}
        style={getInitialsStyle(size * 0.34)}>
        {getInitials(name)}
      </AppText>
    </View>
  );
};

export default Avatar;
