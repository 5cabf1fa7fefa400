import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useDateFormat from '../../hooks/useDateFormat';
import useStyles from '../../hooks/useStyles';
import useSyncStatus from '../../hooks/useSyncStatus';
import layout from '../../styles/base/layout';
import feedbackStyles from '../../styles/components/feedback';
import AppText from './AppText';
import Icon from './Icon';

const OfflineBanner = ({style}) => {
  const {t} = useTranslation();
  const styles = useStyles(feedbackStyles);
  const {formatDateTime} = useDateFormat();
  const {isOffline, lastSyncedAt} = useSyncStatus();
  if (!isOffline) {
    return null;
  }
  return (
    <View accessible aria-live="polite" style={[styles.offlineBanner, style]}>
      <Icon name="plane" size={14} color="highlight" />
      <AppText variant="action" color="highlight" style={layout.grow}>
        {t('common.offline')}
      </AppText>
      {Boolean(lastSyncedAt) && (
        <AppText variant="caption" color="highlight">
          {t('common.syncedAt', {time: formatDateTime(lastSyncedAt)})}
        </AppText>
      )}
    </View>
  );
};

export default OfflineBanner;
