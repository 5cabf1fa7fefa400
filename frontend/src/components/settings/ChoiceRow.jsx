import useDialogs from '../../hooks/useDialogs';
import AppText from '../common/AppText';
import SettingsRow from './SettingsRow';

/** A setting that takes one of the keys of `optionLabels`. */
const ChoiceRow = ({icon, title, optionLabels, value, onChange}) => {
  const {showActionSheet} = useDialogs();

  const showOptions = () =>
    showActionSheet({
      title,
      actions: Object.entries(optionLabels).map(([option, label]) => ({
        label,
        isSelected: option === value,
        onPress: () => onChange(option),
      })),
    });

  return (
    <SettingsRow
      icon={icon}
      title={title}
      trailing={
        <AppText variant="secondary" color="textSubtle">
          {optionLabels[value]}
        </AppText>
      }
      onPress={showOptions}
    />
  );
};

export default ChoiceRow;
