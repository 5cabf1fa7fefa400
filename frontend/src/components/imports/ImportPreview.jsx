import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useIsOffline from '../../hooks/useIsOffline';
import layout from '../../styles/base/layout';
import styles from '../../styles/components/imports';
import {describeFileContent} from '../../utilities/imports/importMessages';
import Button from '../common/Button';
import BottomBar from '../common/screen/BottomBar';
import ScreenScrollView from '../common/screen/ScreenScrollView';
import SectionHeader from '../common/SectionHeader';
import SkeletonRows from '../common/SkeletonRows';
import Spinner from '../common/Spinner';
import FileCard from './FileCard';
import ImportOutcome from './ImportOutcome';
import PreviewError from './PreviewError';

/**
 * The preview step of `importFlow`. `children` are the controls for its report.
 * `recordKind` names the counted records, such as 'role' or 'note'.
 */
const ImportPreview = ({importFlow, icon, recordKind, children}) => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const {request, report, previewError, isReportCurrent, isImporting} =
    importFlow;
  const isLoading = !isReportCurrent && !previewError;
  const changeCount = report ? report.createdCount + report.updatedCount : 0;
  const clearFiles = () => importFlow.selectFiles(null);

  return (
    <>
      <ScreenScrollView>
        <View style={[layout.stack, isImporting && styles.lockedContent]}>
          <FileCard
            icon={icon}
            fileNames={request.files.map(file => file.name)}
            subtitle={report && describeFileContent(t, report, recordKind)}
            onReplace={clearFiles}
          />
          {previewError && (
            <PreviewError
              error={previewError}
              onRetry={importFlow.reloadPreview}
              onReplace={clearFiles}
            />
          )}
          {isLoading && !report && (
            <SkeletonRows label={t('imports.reading')} />
          )}
          {report && (
            <>
              {children}
              <SectionHeader label={t('imports.outcome.title')}>
                {isLoading && <Spinner />}
              </SectionHeader>
              <ImportOutcome report={report} />
            </>
          )}
        </View>
      </ScreenScrollView>
      {report && (
        <BottomBar>
          <Button
            label={
              changeCount > 0
                ? t('imports.importRecords', {
                    records: t(`imports.counts.${recordKind}`, {
                      count: changeCount,
                    }),
                  })
                : t('imports.nothingToImport')
            }
            isLoading={isLoading || isImporting}
            isDisabled={isOffline || !isReportCurrent || changeCount === 0}
            onPress={importFlow.startImport}
            style={layout.grow}
          />
        </BottomBar>
      )}
    </>
  );
};

export default ImportPreview;
