import {useTranslation} from 'react-i18next';
import {getSkipReason} from '../../utilities/imports/importMessages';
import ExpandableRowGroup from '../common/ExpandableRowGroup';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import SectionHeader from '../common/SectionHeader';

/** The skipped rows (with a `rowNumber`) or files (with a `path`) of a report. */
const SkippedSection = ({entries}) => {
  const {t} = useTranslation();
  const renderEntry = (entry, index) => (
    <ListRow
      key={index}
      leading={<Icon name="triangle-exclamation" color="warning" />}
      title={
        entry.path?.split('/').pop() ??
        t('imports.rowNumber', {number: entry.rowNumber})
      }
      subtitle={getSkipReason(t, entry)}
      subtitleLineCount={0}
    />
  );
  return (
    <>
      <SectionHeader label={t('imports.outcome.skipReasons')} />
      <ExpandableRowGroup items={entries} renderItem={renderEntry} />
    </>
  );
};

export default SkippedSection;
