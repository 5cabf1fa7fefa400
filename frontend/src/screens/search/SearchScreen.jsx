import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/screen/Screen';
import ScreenHeader from '../../components/common/screen/ScreenHeader';
import ScreenScrollView from '../../components/common/screen/ScreenScrollView';
import SearchField from '../../components/common/SearchField';
import SkeletonRows from '../../components/common/SkeletonRows';
import SearchResults from '../../components/search/SearchResults';
import SearchShortcuts from '../../components/search/SearchShortcuts';
import useIndexedRecords from '../../hooks/search/useIndexedRecords';
import useSyncStatus from '../../hooks/useSyncStatus';
import useTrailingValue from '../../hooks/useTrailingValue';
import layout from '../../styles/base/layout';
import parseSearchQuery from '../../utilities/search/parseSearchQuery';

const SearchScreen = () => {
  const {t} = useTranslation();
  const recordMaps = useIndexedRecords();
  const {isFirstSyncPending} = useSyncStatus();
  const [query, setQuery] = useState('');
  const appliedQuery = useTrailingValue(query);
  const terms = useMemo(() => parseSearchQuery(appliedQuery), [appliedQuery]);
  const hasTerms = terms.length > 0;

  return (
    <Screen>
      <ScreenHeader
        titleElement={
          <SearchField
            autoFocus
            value={query}
            onChangeText={setQuery}
            placeholder={t('common.searchEverything')}
          />
        }
      />
      {isFirstSyncPending && (
        <View style={layout.toolbar}>
          <Notice
            tone="neutral"
            icon="rotate"
            message={t('search.incomplete')}
          />
        </View>
      )}
      {!hasTerms && <SearchShortcuts />}
      {hasTerms && recordMaps && (
        <SearchResults recordMaps={recordMaps} terms={terms} />
      )}
      {hasTerms && !recordMaps && (
        <ScreenScrollView>
          <SkeletonRows label={t('search.searching')} />
        </ScreenScrollView>
      )}
    </Screen>
  );
};

export default SearchScreen;
