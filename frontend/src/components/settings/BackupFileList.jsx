import {useTranslation} from 'react-i18next';
import useBackupFiles from '../../hooks/settings/useBackupFiles';
import useDateFormat from '../../hooks/useDateFormat';
import layout from '../../styles/base/layout';
import {getBackupDate} from '../../utilities/backupFileName';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import ReminderCard from './ReminderCard';

/** A card for each backup file that was written after a 401 or a 410. */
const BackupFileList = () => {
  const {t} = useTranslation();
  const {formatDateTime} = useDateFormat();
  const {
    fileNames,
    restoringFileName,
    discardBackup,
    restoreBackup,
    shareBackup,
  } = useBackupFiles();
  const isRestoring = restoringFileName !== null;

  return fileNames.map(fileName => (
    <ReminderCard
      key={fileName}
      icon="life-ring"
      title={t('backup.title', {time: formatDateTime(getBackupDate(fileName))})}
      message={t('backup.message')}
      accessory={
        <IconButton
          icon="trash-can"
          variant="plain"
          label={t('backup.discard')}
          isDisabled={isRestoring}
          onPress={() => discardBackup(fileName)}
        />
      }>
      <Button
        isCompact
        label={t('backup.restore')}
        isLoading={fileName === restoringFileName}
        isDisabled={isRestoring}
        style={layout.grow}
        onPress={() => restoreBackup(fileName)}
      />
      <Button
        isCompact
        variant="secondary"
        label={t('backup.share')}
        style={layout.grow}
        onPress={() => shareBackup(fileName)}
      />
    </ReminderCard>
  ));
};

export default BackupFileList;
