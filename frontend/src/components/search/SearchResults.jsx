import {memo, useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import searchRecords from '../../utilities/search/searchRecords';
import LinkButton from '../common/LinkButton';
import NoMatches from '../common/NoMatches';
import ScreenSectionList from '../common/screen/ScreenSectionList';
import ResultKindChips from './ResultKindChips';
import SearchResultRow from './SearchResultRow';

/** When several groups show, each is shortened to its best records. */
const OVERVIEW_RECORD_COUNT = 5;

const SearchResults = ({recordMaps, terms}) => {
  const {t} = useTranslation();
  const listRef = useRef(null);
  const [requestedKind, setRequestedKind] = useState(null);
  const groups = useMemo(
    () => searchRecords(recordMaps, terms),
    [recordMaps, terms],
  );
  const selectedGroup = groups.find(group => group.kind === requestedKind);
  const visibleGroups = selectedGroup ? [selectedGroup] : groups;

  useEffect(() => {
    listRef.current.scrollToTop();
  }, [requestedKind, terms]);

  const createSection = ({kind, entityType, records}) => {
    const label = t(`search.groups.${kind}`);
    const showAllLabel = t('search.showAll', {totalCount: records.length});
    const isShortened =
      visibleGroups.length > 1 && records.length > OVERVIEW_RECORD_COUNT;
    return {
      id: kind,
      label,
      accessory: isShortened && (
        <LinkButton
          label={showAllLabel}
          accessibilityLabel={`${label}: ${showAllLabel}`}
          onPress={() => setRequestedKind(kind)}
        />
      ),
      items: isShortened ? records.slice(0, OVERVIEW_RECORD_COUNT) : records,
      renderItem: record => (
        <SearchResultRow
          entityType={entityType}
          record={record}
          terms={terms}
        />
      ),
    };
  };

  return (
    <>
      {groups.length > 0 && (
        <ResultKindChips
          groups={groups}
          selectedKind={selectedGroup?.kind ?? null}
          onSelect={setRequestedKind}
        />
      )}
      <ScreenSectionList
        ref={listRef}
        sections={visibleGroups.map(createSection)}
        ListEmptyComponent={<NoMatches />}
      />
    </>
  );
};

export default memo(SearchResults);
