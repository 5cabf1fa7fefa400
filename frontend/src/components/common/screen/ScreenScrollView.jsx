import {ScrollView, View} from 'react-native';
import useScreenScrollProps from '../../../hooks/useScreenScrollProps';
import layout from '../../../styles/base/layout';
import SyncRefreshControl from './SyncRefreshControl';

/** A screen's scrolling content, with margins, spacing and pull to refresh. */
const ScreenScrollView = ({children, ...scrollViewProps}) => {
  const screenScrollProps = useScreenScrollProps();
  return (
    <ScrollView
      refreshControl={<SyncRefreshControl />}
      {...screenScrollProps}
      {...scrollViewProps}>
      <View style={layout.stack}>{children}</View>
    </ScrollView>
  );
};

export default ScreenScrollView;
