import {useTranslation} from 'react-i18next';
import RecordGuard from '../../components/common/screen/RecordGuard';
import Screen from '../../components/common/screen/Screen';
import ScreenHeader from '../../components/common/screen/ScreenHeader';
import ImportPreview from '../../components/imports/ImportPreview';
import ImportResult from '../../components/imports/ImportResult';
import PasteSheet from '../../components/imports/PasteSheet';
import SpreadsheetOptions from '../../components/imports/SpreadsheetOptions';
import SpreadsheetSource from '../../components/imports/SpreadsheetSource';
import useImportFlow from '../../hooks/imports/useImportFlow';
import useSheetState from '../../hooks/useSheetState';
import {postSpreadsheetImport} from '../../services/importService';

const SpreadsheetImportScreen = ({route}) => {
  const {t} = useTranslation();
  const {importType, scenarioId} = route.params;
  const pasteSheet = useSheetState();
  const importFlow = useImportFlow({
    postImport: postSpreadsheetImport,
    pickerOptions: {fileKind: 'spreadsheet'},
    initialRequest: {entityType: importType, scenarioId},
  });
  const {step, request} = importFlow;

  const renderScreen = () => (
    <Screen>
      <ScreenHeader
        isModal
        title={t(`imports.spreadsheet.titles.${request.entityType}`)}
      />
      {step === 'source' && (
        <SpreadsheetSource
          importFlow={importFlow}
          onPaste={pasteSheet.openSheet}
        />
      )}
      {step === 'preview' && (
        <ImportPreview
          importFlow={importFlow}
          icon="table"
          recordKind={request.entityType}>
          <SpreadsheetOptions importFlow={importFlow} />
        </ImportPreview>
      )}
      {step === 'result' && <ImportResult importFlow={importFlow} />}
      <PasteSheet
        {...pasteSheet.sheetProps}
        onSubmit={file => importFlow.selectFiles([file])}
      />
    </Screen>
  );

  return scenarioId ? (
    <RecordGuard entityType="scenarios" recordId={scenarioId}>
      {renderScreen}
    </RecordGuard>
  ) : (
    renderScreen()
  );
};

export default SpreadsheetImportScreen;
