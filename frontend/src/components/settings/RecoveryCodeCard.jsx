import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import useJsonExport from '../../hooks/settings/useJsonExport';
import usePreference from '../../hooks/usePreference';
import {selectRecordCount} from '../../store/recordSelectors';
import layout from '../../styles/base/layout';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import ReminderCard from './ReminderCard';

const MIN_RECORD_COUNT = 10;

/** Offers the recovery code and an export once there is enough to lose. */
const RecoveryCodeCard = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {exportJson, isExporting} = useJsonExport();
  const [isDismissed, setIsDismissed] = usePreference(
    'isRecoveryCardDismissed',
    false,
  );
  const hasEnoughRecords = useSelector(
    state => selectRecordCount(state) >= MIN_RECORD_COUNT,
  );

  if (isDismissed || !hasEnoughRecords) {
    return null;
  }
  return (
    <ReminderCard
      icon="key"
      title={t('settings.recovery.cardTitle')}
      message={t('settings.reinstallWarning')}
      accessory={
        <IconButton
          icon="xmark"
          variant="plain"
          label={t('settings.recovery.dismissCard')}
          onPress={() => setIsDismissed(true)}
        />
      }>
      <Button
        isCompact
        variant="secondary"
        label={t('settings.recovery.title')}
        style={layout.grow}
        onPress={() => navigation.navigate('RecoveryCode')}
      />
      <Button
        isCompact
        variant="secondary"
        label={t('settings.exportJson')}
        isLoading={isExporting}
        style={layout.grow}
        onPress={exportJson}
      />
    </ReminderCard>
  );
};

export default RecoveryCodeCard;
