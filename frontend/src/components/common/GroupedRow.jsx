import {View} from 'react-native';
import useStyles from '../../hooks/useStyles';
import rowStyles from '../../styles/components/rows';

/** Draws one item of a virtualized list as a slice of a card. */
const GroupedRow = ({isFirst, isLast, children}) => {
  const styles = useStyles(rowStyles);
  return (
    <View
      style={[
        styles.groupedRow,
        isFirst && styles.firstGroupedRow,
        isLast && styles.lastGroupedRow,
      ]}>
      {children}
    </View>
  );
};

export default GroupedRow;
