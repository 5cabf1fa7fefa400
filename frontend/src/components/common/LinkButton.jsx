import useStyles from '../../hooks/useStyles';
import buttonStyles from '../../styles/components/buttons';
import {spacing} from '../../styles/tokens/spacing';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A text action in the accent colour. */
const LinkButton = ({
  label,
  accessibilityLabel = label,
  trailingIcon,
  ...touchableProps
}) => {
  const styles = useStyles(buttonStyles);
  return (
    <Touchable
      label={accessibilityLabel}
      hitSlop={spacing.md}
      style={styles.linkButton}
      {...touchableProps}>
      <AppText variant="action" color="accent">
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={11} color="accent" />}
    </Touchable>
  );
};

export default LinkButton;
