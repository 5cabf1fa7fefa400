import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {recordIcons} from '../../../styles/tokens/icons';
import filterByTitle from '../../../utilities/filterByTitle';
import {sortByTitle} from '../../../utilities/sortRecords';
import EmptyState from '../EmptyState';
import GroupedRow from '../GroupedRow';
import NoMatches from '../NoMatches';
import SearchField from '../SearchField';

/** The filter field and the sorted rows of a RecordPickerSheet. */
const RecordPickerList = ({entityType, records, emptyMessage, renderRow}) => {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const sortedRecords = useMemo(() => sortByTitle(records), [records]);
  const matchingRecords = useMemo(
    () => filterByTitle(sortedRecords, query),
    [sortedRecords, query],
  );

  if (records.length === 0) {
    return (
      <EmptyState
        icon={recordIcons[entityType]}
        title={t('common.nothingToChoose')}
        message={emptyMessage}
      />
    );
  }
  return (
    <>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('common.filterByName')}
      />
      <FlashList
        data={matchingRecords}
        keyExtractor={record => record.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        ListEmptyComponent={<NoMatches />}
        renderItem={({item, index}) => (
          <GroupedRow
            isFirst={index === 0}
            isLast={index === matchingRecords.length - 1}>
            {renderRow(item)}
          </GroupedRow>
        )}
      />
    </>
  );
};

export default RecordPickerList;
