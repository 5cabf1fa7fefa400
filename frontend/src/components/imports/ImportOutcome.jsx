import {useTranslation} from 'react-i18next';
import AppText from '../common/AppText';
import ChangedFieldSection from './ChangedFieldSection';
import ImportCounts from './ImportCounts';
import SkippedSection from './SkippedSection';

/** The counts, changes and skipped entries of a spreadsheet or Markdown report. */
const ImportOutcome = ({report}) => {
  const {t} = useTranslation();
  const skippedEntries = report.skippedRows ?? report.skippedFiles;

  return (
    <>
      <ImportCounts
        createdCount={report.createdCount}
        updatedCount={report.updatedCount}
        skippedCount={skippedEntries.length}
      />
      {report.unchangedCount > 0 && (
        <AppText variant="secondary" color="textSubtle">
          {t('imports.outcome.unchanged', {count: report.unchangedCount})}
        </AppText>
      )}
      {report.changedFields.length > 0 && (
        <ChangedFieldSection changedFields={report.changedFields} />
      )}
      {skippedEntries.length > 0 && <SkippedSection entries={skippedEntries} />}
    </>
  );
};

export default ImportOutcome;
