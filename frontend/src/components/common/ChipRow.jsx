import {ScrollView} from 'react-native';
import useStyles from '../../hooks/useStyles';
import chipStyles from '../../styles/components/chips';

/** One line of chips that scrolls to the edges of the screen. */
const ChipRow = ({children}) => {
  const styles = useStyles(chipStyles);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollRow}
      contentContainerStyle={styles.scrollRowContent}>
      {children}
    </ScrollView>
  );
};

export default ChipRow;
