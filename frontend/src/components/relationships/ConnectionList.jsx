import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useConnectionList from '../../hooks/relationships/useConnectionList';
import useItemSheet from '../../hooks/useItemSheet';
import useTrailingValue from '../../hooks/useTrailingValue';
import layout from '../../styles/base/layout';
import GroupedRow from '../common/GroupedRow';
import NoMatches from '../common/NoMatches';
import ScreenList from '../common/screen/ScreenList';
import SearchField from '../common/SearchField';
import ConnectionRow from './ConnectionRow';
import ConnectionSheet from './ConnectionSheet';

/** The list view of the Relations tab: the relationships that involve `roles`. */
const ConnectionList = ({roles, relationships, query, onQueryChange}) => {
  const {t} = useTranslation();
  const connections = useConnectionList(
    roles,
    relationships,
    useTrailingValue(query),
  );
  const {item: openConnection, openItem, sheetProps} = useItemSheet();

  return (
    <>
      <View style={layout.toolbar}>
        <SearchField
          value={query}
          onChangeText={onQueryChange}
          placeholder={t('common.filterByName')}
        />
      </View>
      <ScreenList
        data={connections}
        keyExtractor={connection => connection.outgoing.id}
        ListEmptyComponent={
          <NoMatches
            onClearFilters={query === '' ? undefined : () => onQueryChange('')}
          />
        }
        renderItem={({item, index}) => (
          <GroupedRow
            isFirst={index === 0}
            isLast={index === connections.length - 1}>
            <ConnectionRow connection={item} hasSourceName onPress={openItem} />
          </GroupedRow>
        )}
      />
      {openConnection && (
        <ConnectionSheet connection={openConnection} {...sheetProps} />
      )}
    </>
  );
};

export default ConnectionList;
