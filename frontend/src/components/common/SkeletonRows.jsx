import times from 'lodash/times';
import {View} from 'react-native';
import useStyles from '../../hooks/useStyles';
import layout from '../../styles/base/layout';
import feedbackStyles from '../../styles/components/feedback';
import RowGroup from './RowGroup';
import SectionHeader from './SectionHeader';
import Spinner from './Spinner';

/** The loading state of a list. `label` says what is loading. */
const SkeletonRows = ({label, rowCount = 6}) => {
  const styles = useStyles(feedbackStyles);
  return (
    <View aria-busy style={layout.stack}>
      <SectionHeader label={label}>
        <Spinner />
      </SectionHeader>
      <RowGroup aria-hidden>
        {times(rowCount, index => (
          <View key={index} style={styles.skeletonRow}>
            <View style={styles.skeletonAvatar} />
            <View style={[layout.fill, layout.tightStack]}>
              <View style={[styles.skeletonLine, styles.shortSkeletonLine]} />
              <View style={styles.skeletonLine} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
};

export default SkeletonRows;
