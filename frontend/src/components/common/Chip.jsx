import {View} from 'react-native';
import useStyles from '../../hooks/useStyles';
import layout from '../../styles/base/layout';
import chipStyles from '../../styles/components/chips';
import AppText from './AppText';
import ColorDot from './ColorDot';
import Icon from './Icon';
import Touchable from './Touchable';

const HIT_SLOP = {top: 5, bottom: 5};

/**
 * Without `onPress` a chip is a static label. With `isSelected` it is a
 * checkbox, unless `role` says 'radio' or 'button'.
 */
const Chip = ({
  label,
  accessibilityLabel = label,
  icon,
  trailingIcon,
  dotColor,
  isSelected,
  role = isSelected === undefined ? 'button' : 'checkbox',
  onPress,
  ...touchableProps
}) => {
  const styles = useStyles(chipStyles);
  const color = isSelected ? 'accent' : 'textSubtle';
  const isChecked = role === 'button' ? undefined : isSelected;
  const leadingIcon = isChecked && !dotColor ? 'check' : icon;
  const style = [styles.chip, isSelected && styles.selectedChip];
  const content = (
    <>
      {dotColor && <ColorDot color={dotColor} />}
      {leadingIcon && <Icon name={leadingIcon} size={12} color={color} />}
      <AppText
        variant="chip"
        color={color}
        numberOfLines={1}
        style={layout.shrink}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={11} color={color} />}
    </>
  );

  if (!onPress) {
    return <View style={style}>{content}</View>;
  }
  return (
    <Touchable
      role={role}
      label={accessibilityLabel}
      aria-checked={isChecked}
      hitSlop={HIT_SLOP}
      onPress={onPress}
      style={style}
      {...touchableProps}>
      {content}
    </Touchable>
  );
};

export default Chip;
