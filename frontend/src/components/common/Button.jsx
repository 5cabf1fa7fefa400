import useStyles from '../../hooks/useStyles';
import layout from '../../styles/base/layout';
import buttonStyles from '../../styles/components/buttons';
import AppText from './AppText';
import Icon from './Icon';
import Spinner from './Spinner';
import Touchable from './Touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'error',
  text: 'textSubtle',
};

/** `variant` is 'primary', 'secondary', 'danger' or 'text'. */
const Button = ({
  label,
  icon,
  iconColor,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}) => {
  const styles = useStyles(buttonStyles);
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        style,
      ]}
      {...touchableProps}>
      {isLoading && <Spinner color={color} />}
      {!isLoading && icon && <Icon name={icon} color={iconColor ?? color} />}
      <AppText
        variant="rowTitle"
        color={color}
        isCentered
        style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
};

export default Button;
