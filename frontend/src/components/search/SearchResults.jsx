import {memo, useEffect, useMemo, useRef, useState} from 'react';
import searchRecords from '../../utilities/search/searchRecords';
import {buildResultRows} from '../../utilities/search/searchRows';
import NoMatches from '../common/NoMatches';
import ResultKindChips from './ResultKindChips';
import SearchRowList from './SearchRowList';

const SearchResults = ({recordMaps, terms}) => {
  const listRef = useRef(null);
  const [requestedKind, setRequestedKind] = useState(null);
  const groups = useMemo(
    () => searchRecords(recordMaps, terms),
    [recordMaps, terms],
  );
  const selectedGroup = groups.find(group => group.kind === requestedKind);
  const rows = useMemo(
    () => buildResultRows(selectedGroup ? [selectedGroup] : groups),
    [groups, selectedGroup],
  );

  useEffect(() => {
    listRef.current.scrollToTop();
  }, [requestedKind, terms]);

  return (
    <>
      {groups.length > 0 && (
        <ResultKindChips
          groups={groups}
          selectedKind={selectedGroup?.kind ?? null}
          onSelect={setRequestedKind}
        />
      )}
      <SearchRowList
        ref={listRef}
        rows={rows}
        terms={terms}
        onShowAll={setRequestedKind}
        ListEmptyComponent={<NoMatches />}
      />
    </>
  );
};

export default memo(SearchResults);
