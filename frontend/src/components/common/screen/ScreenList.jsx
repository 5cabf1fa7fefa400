import {FlashList} from '@shopify/flash-list';
import useScreenScrollProps from '../../../hooks/useScreenScrollProps';
import SyncRefreshControl from './SyncRefreshControl';

// FlashList would otherwise follow the first visible row when a filter or a
// sort order moves it.
const VISIBLE_CONTENT_POSITION = {disabled: true};

const getItemId = item => item.id;

/** A screen's virtualized list, with margins and pull to refresh. */
const ScreenList = listProps => {
  const screenScrollProps = useScreenScrollProps();
  return (
    <FlashList
      keyExtractor={getItemId}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      refreshControl={<SyncRefreshControl />}
      {...screenScrollProps}
      {...listProps}
    />
  );
};

export default ScreenList;
