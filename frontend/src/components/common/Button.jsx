import {StyleSheet, View} from 'react-native';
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
  // The content keeps its size under the spinner, so that the layout is stable.
  const contentStyle = isLoading && styles.invisible;
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      disabled={isDisabled || isLoading}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        style,
      ]}
      {...touchableProps}>
      {icon && (
        <Icon name={icon} color={iconColor ?? color} style={contentStyle} />
      )}
      <AppText
        variant="rowTitle"
        color={color}
        isCentered
        style={[layout.shrink, contentStyle]}>
        {label}
      </AppText>
      {isLoading && (
        <View style={[StyleSheet.absoluteFill, layout.centered]}>
          <Spinner color={color} />
        </View>
      )}
    </Touchable>
  );
};

export default Button;
