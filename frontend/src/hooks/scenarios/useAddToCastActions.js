import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {recordIcons} from '../../styles/tokens/icons';

/** Returns `{label, icon, onPress}` for each way to add to a scenario's cast. */
const useAddToCastActions = scenarioId => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return [
    {
      label: t('roles.new'),
      icon: recordIcons.roles,
      onPress: () => navigation.push('RoleEditor', {scenarioId}),
    },
    {
      label: t('factions.new'),
      icon: recordIcons.factions,
      onPress: () => navigation.push('FactionEditor', {scenarioId}),
    },
    {
      label: t('roles.import'),
      icon: 'file-import',
      onPress: () =>
        navigation.push('SpreadsheetImport', {importType: 'role', scenarioId}),
    },
  ];
};

export default useAddToCastActions;
