import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useIsOffline from '../../hooks/useIsOffline';
import layout from '../../styles/base/layout';
import {countRecords} from '../../utilities/entityTypes';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ProgressBar from '../common/ProgressBar';
import Spinner from '../common/Spinner';

/** The content of the bottom bar once `useJsonImport` has a selection. */
const JsonImportActions = ({jsonImport}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const {result, selection, uploadFraction, importFile} = jsonImport;

  if (result) {
    return (
      <Button
        label={t('common.done')}
        style={layout.grow}
        onPress={() => navigation.popToTop()}
      />
    );
  }
  if (uploadFraction !== null) {
    const label =
      uploadFraction < 1
        ? t('settings.import.uploading')
        : t('settings.import.saving');
    return (
      <View style={[layout.fill, layout.stack]}>
        <View style={layout.row}>
          <Spinner />
          <AppText aria-live="polite" color="textSubtle">
            {label}
          </AppText>
        </View>
        <ProgressBar label={label} fraction={uploadFraction} />
      </View>
    );
  }
  return (
    <Button
      label={t('settings.import.start', {
        count: countRecords(selection.exportDocument),
      })}
      isDisabled={isOffline}
      style={layout.grow}
      onPress={importFile}
    />
  );
};

export default JsonImportActions;
