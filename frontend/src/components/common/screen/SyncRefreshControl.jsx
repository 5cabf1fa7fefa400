import {useState} from 'react';
import {RefreshControl} from 'react-native';
import useSyncStatus from '../../../hooks/useSyncStatus';
import useTheme from '../../../hooks/useTheme';

/**
 * Pull to sync. On Android the scroll view passes itself in `controlProps`. A list
 * from react-native-gesture-handler needs that library's `ControlComponent`.
 */
const SyncRefreshControl = ({
  ControlComponent = RefreshControl,
  ...controlProps
}) => {
  const {colors} = useTheme();
  const {refresh} = useSyncStatus();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    await refresh();
    setIsRefreshing(false);
  };

  return (
    <ControlComponent
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
      {...controlProps}
    />
  );
};

export default SyncRefreshControl;
