import IconTile from '../IconTile';
import ListRow from '../ListRow';
import SelectableRow from '../SelectableRow';

/** One action of an action sheet; a radio button if it has `isSelected`. */
const ActionRow = ({action, onPress}) => {
  const rowProps = {
    title: action.label,
    titleColor: action.isDestructive ? 'error' : 'text',
    subtitle: action.description,
    subtitleLineCount: 3,
    leading: action.icon && <IconTile icon={action.icon} size={34} />,
    isDisabled: action.isDisabled,
    onPress,
  };
  return action.isSelected === undefined ? (
    <ListRow {...rowProps} />
  ) : (
    <SelectableRow isSelected={action.isSelected} {...rowProps} />
  );
};

export default ActionRow;
