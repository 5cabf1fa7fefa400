import {Children, Fragment} from 'react';
import {View} from 'react-native';
import useStyles from '../../hooks/useStyles';
import rowStyles from '../../styles/components/rows';

/** A card of a few rows with dividers. Virtualized lists use GroupedRow. */
const RowGroup = ({children, ...viewProps}) => {
  const styles = useStyles(rowStyles);
  return (
    <View style={styles.group} {...viewProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
};

export default RowGroup;
