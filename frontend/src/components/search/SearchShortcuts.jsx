import differenceBy from 'lodash/differenceBy';
import {useTranslation} from 'react-i18next';
import useRecordReferences from '../../hooks/search/useRecordReferences';
import useRecordMaps from '../../hooks/useRecordMaps';
import EmptyState from '../common/EmptyState';
import ScreenSectionList from '../common/screen/ScreenSectionList';
import SearchResultRow from './SearchResultRow';

const NO_TERMS = [];

/** The pinned and recent records that still exist, shown before anything is typed. */
const SearchShortcuts = () => {
  const {t} = useTranslation();
  const recordMaps = useRecordMaps();
  const pinnedReferences = useRecordReferences('pinnedRecords').references;
  const recentReferences = useRecordReferences('recentRecords').references;

  const createSection = (sectionId, references) => ({
    id: sectionId,
    label: t(`search.groups.${sectionId}`),
    items: references.filter(({entityType, id}) => recordMaps[entityType][id]),
    renderItem: ({entityType, id}) => (
      <SearchResultRow
        entityType={entityType}
        record={recordMaps[entityType][id]}
        terms={NO_TERMS}
      />
    ),
  });

  return (
    <ScreenSectionList
      sections={[
        createSection('pinned', pinnedReferences),
        createSection(
          'recent',
          differenceBy(recentReferences, pinnedReferences, 'id'),
        ),
      ]}
      ListEmptyComponent={
        <EmptyState
          icon="magnifying-glass"
          title={t('search.emptyTitle')}
          message={t('search.emptyMessage')}
        />
      }
    />
  );
};

export default SearchShortcuts;
