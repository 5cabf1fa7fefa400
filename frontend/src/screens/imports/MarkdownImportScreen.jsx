import {useTranslation} from 'react-i18next';
import Button from '../../components/common/Button';
import Screen from '../../components/common/screen/Screen';
import ScreenHeader from '../../components/common/screen/ScreenHeader';
import ImportPreview from '../../components/imports/ImportPreview';
import ImportResult from '../../components/imports/ImportResult';
import ImportSource from '../../components/imports/ImportSource';
import MarkdownOptions from '../../components/imports/MarkdownOptions';
import useImportFlow from '../../hooks/imports/useImportFlow';
import useIsOffline from '../../hooks/useIsOffline';
import {postMarkdownImport} from '../../services/importService';

const HINT_ICONS = {
  directories: 'folder-tree',
  preview: 'eye',
  repeatNotes: 'rotate',
};

const MarkdownImportScreen = () => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const importFlow = useImportFlow({
    postImport: postMarkdownImport,
    pickerOptions: {fileKind: 'markdown', allowMultiple: true},
  });
  const {step, chooseFiles} = importFlow;

  return (
    <Screen>
      <ScreenHeader isModal title={t('imports.markdown.title')} />
      {step === 'source' && (
        <ImportSource
          icon="file-lines"
          title={t('imports.markdown.sourceTitle')}
          message={t('imports.markdown.sourceMessage')}
          hintIcons={HINT_ICONS}>
          <Button
            icon="file-import"
            label={t('imports.markdown.chooseFiles')}
            isDisabled={isOffline}
            onPress={chooseFiles}
          />
        </ImportSource>
      )}
      {step === 'preview' && (
        <ImportPreview
          importFlow={importFlow}
          icon="file-lines"
          recordKind="note">
          <MarkdownOptions importFlow={importFlow} />
        </ImportPreview>
      )}
      {step === 'result' && <ImportResult importFlow={importFlow} />}
    </Screen>
  );
};

export default MarkdownImportScreen;
