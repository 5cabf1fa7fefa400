import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EMPTY_ITEM_FILTER} from '../../hooks/library/useItemFilter';
import usePreference from '../../hooks/usePreference';
import useRecordsByField from '../../hooks/useRecordsByField';
import layout from '../../styles/base/layout';
import {ITEM_TYPES} from '../../utilities/library/itemTypes';
import {sortRecords} from '../../utilities/sortRecords';
import SegmentedControl from '../common/SegmentedControl';
import LibraryEmptyState from './LibraryEmptyState';
import LibraryItemList from './LibraryItemList';
import LibraryMenuButton from './LibraryMenuButton';

/** Home's Library tab: one list per item type. */
const LibraryTab = () => {
  const {t} = useTranslation();
  const [type, setType] = usePreference('libraryTab', 'npc');
  const [sortOrder, setSortOrder] = usePreference('librarySortOrder', 'title');
  const [filter, setFilter] = useState(EMPTY_ITEM_FILTER);
  const items = useRecordsByField('libraryItems', 'type', type);
  const sortedItems = useMemo(
    () => sortRecords(items, sortOrder),
    [items, sortOrder],
  );

  const changeType = selectedType => {
    setType(selectedType);
    setFilter(EMPTY_ITEM_FILTER);
  };

  const typeOptions = ITEM_TYPES.map(value => ({
    value,
    label: t(`library.tabs.${value}`),
  }));

  return (
    <>
      <View style={layout.toolbar}>
        <SegmentedControl
          options={typeOptions}
          value={type}
          onChange={changeType}
        />
      </View>
      {items.length === 0 ? (
        <LibraryEmptyState type={type} />
      ) : (
        <LibraryItemList
          key={type}
          items={sortedItems}
          filter={filter}
          onFilterChange={setFilter}
          filterPlaceholder={t(`library.filter.${type}`, {count: items.length})}
          filterAccessory={
            <LibraryMenuButton
              type={type}
              sortOrder={sortOrder}
              onSortOrderChange={setSortOrder}
            />
          }
        />
      )}
    </>
  );
};

export default LibraryTab;
