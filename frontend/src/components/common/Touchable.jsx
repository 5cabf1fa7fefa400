import {Pressable} from 'react-native';
import useStyles from '../../hooks/useStyles';
import buttonStyles from '../../styles/components/buttons';

/** The base of every control: a role, a pressed state and a disabled state. */
const Touchable = ({
  role = 'button',
  label,
  isDisabled = false,
  hasPressedStyle = true,
  style,
  ...pressableProps
}) => {
  const styles = useStyles(buttonStyles);
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({pressed}) => [
        style,
        pressed && hasPressedStyle && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
};

export default Touchable;
