import {useTranslation} from 'react-i18next';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import BottomBar from '../../components/common/screen/BottomBar';
import Screen from '../../components/common/screen/Screen';
import ScreenHeader from '../../components/common/screen/ScreenHeader';
import ScreenScrollView from '../../components/common/screen/ScreenScrollView';
import ErrorNotice from '../../components/settings/ErrorNotice';
import ExportContents from '../../components/settings/ExportContents';
import JsonImportActions from '../../components/settings/JsonImportActions';
import JsonImportResult from '../../components/settings/JsonImportResult';
import useJsonImport from '../../hooks/settings/useJsonImport';

const JsonImportScreen = () => {
  const {t} = useTranslation();
  const jsonImport = useJsonImport();
  const {chooseFile, error, result, selection, uploadFraction} = jsonImport;

  return (
    <Screen>
      <ScreenHeader isModal title={t('settings.import.jsonTitle')} />
      <ScreenScrollView>
        {error && <ErrorNotice error={error} />}
        {!selection && (
          <EmptyState
            icon="file-import"
            title={t('settings.import.chooseTitle')}
            message={t('settings.import.chooseMessage')}>
            <Button
              label={t('imports.spreadsheet.chooseFile')}
              onPress={chooseFile}
            />
          </EmptyState>
        )}
        {selection && !result && (
          <ExportContents
            {...selection}
            onReplace={uploadFraction === null ? chooseFile : undefined}
          />
        )}
        {result && (
          <JsonImportResult fileName={selection.fileName} result={result} />
        )}
      </ScreenScrollView>
      {selection && (
        <BottomBar>
          <JsonImportActions jsonImport={jsonImport} />
        </BottomBar>
      )}
    </Screen>
  );
};

export default JsonImportScreen;
