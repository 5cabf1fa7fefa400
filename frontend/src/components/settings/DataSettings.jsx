import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import useImportMenu from '../../hooks/settings/useImportMenu';
import useJsonExport from '../../hooks/settings/useJsonExport';
import useTrashEntries from '../../hooks/settings/useTrashEntries';
import useIsOffline from '../../hooks/useIsOffline';
import Badge from '../common/Badge';
import RowGroup from '../common/RowGroup';
import Spinner from '../common/Spinner';
import SettingsRow from './SettingsRow';

const DataSettings = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const {exportJson, isExporting} = useJsonExport();
  const showImportMenu = useImportMenu();
  const {entries, hasNextPage} = useTrashEntries();

  return (
    <RowGroup>
      <SettingsRow
        icon="arrow-up-from-bracket"
        title={t('settings.exportJson')}
        trailing={isExporting && <Spinner />}
        isDisabled={isExporting}
        onPress={exportJson}
      />
      <SettingsRow
        icon="file-import"
        title={t('settings.import.title')}
        isDisabled={isOffline}
        onPress={showImportMenu}
      />
      <SettingsRow
        icon="key"
        title={t('settings.recovery.title')}
        onPress={() => navigation.navigate('RecoveryCode')}
      />
      <SettingsRow
        icon="trash-can-arrow-up"
        title={t('trash.title')}
        trailing={
          entries?.length > 0 && (
            <Badge label={`${entries.length}${hasNextPage ? '+' : ''}`} />
          )
        }
        onPress={() => navigation.navigate('Trash')}
      />
    </RowGroup>
  );
};

export default DataSettings;
