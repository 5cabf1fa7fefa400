import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../styles/base/layout';
import AppText from '../common/AppText';
import StatCard from '../common/StatCard';
import ChangedFieldSection from './ChangedFieldSection';
import SkippedSection from './SkippedSection';

/** The counts, changes and skipped entries of a spreadsheet or Markdown report. */
const ImportOutcome = ({report}) => {
  const {t, i18n} = useTranslation();
  const skippedEntries = report.skippedRows ?? report.skippedFiles;
  const statistics = [
    {
      label: t('imports.outcome.created'),
      count: report.createdCount,
      color: 'success',
    },
    {
      label: t('imports.outcome.updated'),
      count: report.updatedCount,
      color: 'text',
    },
    {
      label: t('imports.outcome.skipped'),
      count: skippedEntries.length,
      color: 'warning',
    },
  ];

  return (
    <>
      <View style={layout.wrapRow}>
        {statistics.map(({label, count, color}) => (
          <StatCard
            key={label}
            label={label}
            value={count.toLocaleString(i18n.language)}
            color={count > 0 ? color : 'textHint'}
          />
        ))}
      </View>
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
