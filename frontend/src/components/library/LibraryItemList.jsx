import {useCallback} from 'react';
import {View} from 'react-native';
import useItemFilter from '../../hooks/library/useItemFilter';
import layout from '../../styles/base/layout';
import GroupedRow from '../common/GroupedRow';
import NoMatches from '../common/NoMatches';
import ScreenList from '../common/screen/ScreenList';
import SearchField from '../common/SearchField';
import ItemFilterChips from './ItemFilterChips';
import LibraryItemRow from './LibraryItemRow';

/**
 * A virtualized list of `items` under a filter field and chips. `filterAccessory`
 * stands beside the field, and `renderRowAccessory(item)` beside each row.
 */
const LibraryItemList = ({
  items,
  filter,
  onFilterChange,
  filterPlaceholder,
  filterAccessory,
  renderRowAccessory,
}) => {
  const {matchingItems, offeredTypes, offeredTags, updateFilter, clearFilter} =
    useItemFilter(items, filter, onFilterChange);

  const renderItem = useCallback(
    ({item, index}) => (
      <GroupedRow
        isFirst={index === 0}
        isLast={index === matchingItems.length - 1}>
        <LibraryItemRow item={item} accessory={renderRowAccessory?.(item)} />
      </GroupedRow>
    ),
    [matchingItems.length, renderRowAccessory],
  );

  return (
    <ScreenList
      data={matchingItems}
      renderItem={renderItem}
      ListHeaderComponent={
        <View style={layout.listHeader}>
          <View style={layout.row}>
            <SearchField
              icon="filter"
              value={filter.query}
              onChangeText={query => updateFilter({query})}
              placeholder={filterPlaceholder}
              style={layout.fill}
            />
            {filterAccessory}
          </View>
          <ItemFilterChips
            offeredTypes={offeredTypes}
            offeredTags={offeredTags}
            selectedType={filter.type}
            selectedTags={filter.tags}
            onChange={updateFilter}
          />
        </View>
      }
      ListEmptyComponent={<NoMatches onClearFilters={clearFilter} />}
    />
  );
};

export default LibraryItemList;
