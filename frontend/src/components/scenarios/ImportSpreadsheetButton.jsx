import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import useIsOffline from '../../hooks/useIsOffline';
import Button from '../common/Button';

const ImportSpreadsheetButton = ({importType, scenarioId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  return (
    <Button
      variant="secondary"
      icon="file-import"
      label={t('roles.import')}
      isDisabled={isOffline}
      onPress={() =>
        navigation.push('SpreadsheetImport', {importType, scenarioId})
      }
    />
  );
};

export default ImportSpreadsheetButton;
