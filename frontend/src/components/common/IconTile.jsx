import {View} from 'react-native';
import useStyles from '../../hooks/useStyles';
import avatarStyles, {getTileStyle} from '../../styles/components/avatars';
import {sizes} from '../../styles/tokens/spacing';
import Icon from './Icon';

/** An icon in a tinted container. `tone` is 'accent' or 'highlight'. */
const IconTile = ({icon, tone = 'accent', size = sizes.rowIcon}) => {
  const styles = useStyles(avatarStyles);
  return (
    <View style={[getTileStyle(size), styles[tone]]}>
      <Icon name={icon} size={size * 0.42} color={tone} />
    </View>
  );
};

export default IconTile;
