import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import useIsOffline from '../useIsOffline';

/** Returns `{label, icon, onPress, isDisabled}` for each way to import items of `type`. */
const useImportActions = type => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isDisabled = useIsOffline();

  return [
    {
      label: t('library.importSpreadsheet'),
      icon: 'table',
      isDisabled,
      onPress: () =>
        navigation.navigate('SpreadsheetImport', {importType: type}),
    },
    {
      label: t('library.importNotes'),
      icon: 'file-lines',
      isDisabled,
      onPress: () => navigation.navigate('MarkdownImport'),
    },
  ];
};

export default useImportActions;
