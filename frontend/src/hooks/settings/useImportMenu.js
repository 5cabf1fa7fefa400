import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {recordIcons} from '../../styles/tokens/icons';
import {ITEM_TYPES} from '../../utilities/library/itemTypes';
import useDialogs from '../useDialogs';

/** Returns `showImportMenu()`, which offers each kind of file to import. */
const useImportMenu = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showActionSheet} = useDialogs();

  const showSpreadsheetMenu = () =>
    showActionSheet({
      title: t('settings.import.spreadsheetQuestion'),
      message: t('settings.import.scenarioHint'),
      actions: ITEM_TYPES.map(importType => ({
        label: t(`imports.types.${importType}`),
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
