import {View} from 'react-native';
import useStyles from '../../hooks/useStyles';
import rowStyles from '../../styles/components/rows';
import Icon from './Icon';
import ListRow from './ListRow';

/** A ListRow with a selection mark. `role` is 'radio' or 'checkbox'. */
const SelectableRow = ({role = 'radio', isSelected, ...rowProps}) => {
  const styles = useStyles(rowStyles);
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isSelected}
      trailing={
        <View
          style={[
            styles.selectionMark,
            role === 'checkbox' && styles.squareSelectionMark,
            isSelected && styles.selectedMark,
          ]}>
          {isSelected && <Icon name="check" size={11} color="background" />}
        </View>
      }
    />
  );
};

export default SelectableRow;
