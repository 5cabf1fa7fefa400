import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {recordIcons} from '../../styles/tokens/icons';
import useDialogs from '../useDialogs';

const SPREADSHEET_IMPORT_TYPES = ['npc', 'location', 'readAloud', 'handout'];

/** Returns `showImportMenu()`, which offers each kind of file to import. */
const useImportMenu = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showActionSheet} = useDialogs();

  const showSpreadsheetMenu = () =>
    showActionSheet({
      title: t('settings.import.spreadsheetQuestion'),
      message: t('settings.import.scenarioHint'),
      actions: SPREADSHEET_IMPORT_TYPES.map(importType => ({
        label: t(`settings.import.types.${importType}`),
        icon: recordIcons[importType],
        onPress: () => navigation.navigate('SpreadsheetImport', {importType}),
      })),
    });

  return () =>
    showActionSheet({
      title: t('settings.import.title'),
      actions: [
        {
          label: t('settings.import.json'),
          description: t('settings.import.jsonHint'),
          icon: 'file-code',
          onPress: () => navigation.navigate('JsonImport'),
        },
        {
          label: t('settings.import.spreadsheet'),
          description: t('settings.import.spreadsheetHint'),
          icon: 'table',
          onPress: showSpreadsheetMenu,
        },
        {
          label: t('settings.import.markdown'),
          description: t('settings.import.markdownHint'),
          icon: 'file-lines',
          onPress: () => navigation.navigate('MarkdownImport'),
        },
      ],
    });
};

export default useImportMenu;
