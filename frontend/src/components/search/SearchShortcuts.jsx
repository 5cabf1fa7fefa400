import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import useRecordReferences from '../../hooks/search/useRecordReferences';
import {buildShortcutRows} from '../../utilities/search/searchRows';
import EmptyState from '../common/EmptyState';
import SearchRowList from './SearchRowList';

/** The pinned and recent records, shown before anything is typed. */
const SearchShortcuts = () => {
  const {t} = useTranslation();
  const recordMaps = useSelector(state => state.records);
  const pinned = useRecordReferences('pinnedRecords');
  const recent = useRecordReferences('recentRecords');

  return (
    <SearchRowList
      rows={buildShortcutRows(recordMaps, pinned.references, recent.references)}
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
