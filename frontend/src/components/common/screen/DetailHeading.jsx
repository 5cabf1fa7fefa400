import {View} from 'react-native';
import layout from '../../../styles/base/layout';
import getRecordTitle from '../../../utilities/getRecordTitle';
import AppText from '../AppText';
import ColorDot from '../ColorDot';
import RecordIcon from '../RecordIcon';
import RecordTitle from '../RecordTitle';

/** The icon, title and subtitle at the top of a detail screen without a cover. */
const DetailHeading = ({entityType, record, subtitle, dotColor, badge}) => (
  <View style={layout.wideRow}>
    <RecordIcon entityType={entityType} record={record} size={64} />
    <View style={layout.fill}>
      <RecordTitle title={getRecordTitle(record)} />
      <View style={layout.row}>
        {dotColor && <ColorDot color={dotColor} />}
        <AppText variant="secondary" color="textSubtle" style={layout.shrink}>
          {subtitle}
        </AppText>
        {badge}
      </View>
    </View>
  </View>
);

export default DetailHeading;
