import GroupedRow from '../common/GroupedRow';
import ScreenList from '../common/screen/ScreenList';
import SearchGroupHeader from './SearchGroupHeader';
import SearchResultRow from './SearchResultRow';

const NO_TERMS = [];

const getRowType = row => row.type;

/** A virtualized list of the rows from `utilities/search/searchRows`. */
const SearchRowList = ({rows, terms = NO_TERMS, onShowAll, ...listProps}) => {
  const renderRow = ({item: row}) =>
    row.type === 'header' ? (
      <SearchGroupHeader
        groupKey={row.groupKey}
        totalCount={row.totalCount}
        onShowAll={onShowAll}
      />
    ) : (
      <GroupedRow isFirst={row.isFirst} isLast={row.isLast}>
        <SearchResultRow
          entityType={row.entityType}
          record={row.record}
          terms={terms}
        />
      </GroupedRow>
    );

  return (
    <ScreenList
      data={rows}
      getItemType={getRowType}
      renderItem={renderRow}
      {...listProps}
    />
  );
};

export default SearchRowList;
