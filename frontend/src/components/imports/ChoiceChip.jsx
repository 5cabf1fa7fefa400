import useDialogs from '../../hooks/useDialogs';
import Chip from '../common/Chip';

/** Shows the chosen one of `options` (`{value, label, icon}`) and offers the others. */
const ChoiceChip = ({title, options, value, onChange}) => {
  const {showActionSheet} = useDialogs();
  const {icon, label} = options.find(option => option.value === value);
  const actions = options.map(option => ({
    ...option,
    isSelected: option.value === value,
    onPress: () => option.value !== value && onChange(option.value),
  }));

  return (
    <Chip
      icon={icon}
      label={label}
      accessibilityLabel={`${title}: ${label}`}
      trailingIcon="chevron-down"
      onPress={() => showActionSheet({title, actions})}
    />
  );
};

export default ChoiceChip;
