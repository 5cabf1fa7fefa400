import {useState} from 'react';
import {RefreshControl} from 'react-native';
import useSyncStatus from '../../../hooks/useSyncStatus';
import useTheme from '../../../hooks/useTheme';

/** Pull to sync. On Android the scroll view passes itself in `controlProps`. */
const SyncRefreshControl = controlProps => {
  const {colors} = useTheme();
  const {refresh} = useSyncStatus();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    await refresh();
    setIsRefreshing(false);
  };

  return (
    <RefreshControl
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
