import {FontAwesome6} from '@react-native-vector-icons/fontawesome6/static';
import useTheme from '../../hooks/useTheme';

/** A decorative FontAwesome 6 solid icon. `color` names a colour token. */
const Icon = ({name, size = 16, color = 'text', style}) => {
  const {colors} = useTheme();
  return (
    <FontAwesome6
      aria-hidden
      iconStyle="solid"
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
};

export default Icon;
