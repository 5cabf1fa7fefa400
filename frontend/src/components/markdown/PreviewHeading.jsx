import compact from 'lodash/compact';
import {View} from 'react-native';
import layout from '../../styles/base/layout';
import getRecordTitle from '../../utilities/getRecordTitle';
import AppText from '../common/AppText';
import RecordIcon from '../common/RecordIcon';
import PinButton from '../search/PinButton';

/** `details` are joined into the subtitle; empty ones are skipped. */
const PreviewHeading = ({entityType, record, details}) => (
  <View style={layout.wideRow}>
    <RecordIcon entityType={entityType} record={record} size={48} />
    <View style={layout.fill}>
      <AppText role="heading" variant="heading">
        {getRecordTitle(record)}
      </AppText>
      <AppText variant="caption" color="textHint" numberOfLines={2}>
        {compact(details).join(' · ')}
      </AppText>
    </View>
    <PinButton entityType={entityType} recordId={record.id} />
  </View>
);

export default PreviewHeading;
