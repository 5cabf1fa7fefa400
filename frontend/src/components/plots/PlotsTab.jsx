import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useRecordsByField from '../../hooks/useRecordsByField';
import layout from '../../styles/base/layout';
import filterRecords from '../../utilities/search/filterRecords';
import {sortByTitle} from '../../utilities/sortRecords';
import FloatingButton from '../common/FloatingButton';
import NoMatches from '../common/NoMatches';
import ScreenList from '../common/screen/ScreenList';
import SearchField from '../common/SearchField';
import SectionHeader from '../common/SectionHeader';
import ImportSpreadsheetButton from '../scenarios/ImportSpreadsheetButton';
import TabEmptyState from '../scenarios/TabEmptyState';
import PlotCard from './PlotCard';

const PlotsTab = ({scenarioId, query, onQueryChange}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const plots = useRecordsByField('plots', 'scenarioId', scenarioId);
  const matchingPlots = useMemo(
    () => sortByTitle(filterRecords('plots', plots, query)),
    [plots, query],
  );
  const createPlot = () => navigation.push('PlotEditor', {scenarioId});

  if (plots.length === 0) {
    return (
      <TabEmptyState
        entityType="plots"
        title={t('plots.empty.title')}
        message={t('plots.empty.message')}
        actionLabel={t('plots.new')}
        onAction={createPlot}>
        <ImportSpreadsheetButton importType="plot" scenarioId={scenarioId} />
      </TabEmptyState>
    );
  }
  return (
    <View style={layout.fill}>
      <View style={layout.toolbar}>
        <SearchField
          value={query}
          onChangeText={onQueryChange}
          placeholder={t('plots.search')}
        />
      </View>
      <ScreenList
        data={matchingPlots}
        renderItem={({item}) => (
          <View style={layout.listItem}>
            <PlotCard plot={item} />
          </View>
        )}
        ListHeaderComponent={
          matchingPlots.length > 0 && (
            <View style={layout.listHeader}>
              <SectionHeader
                label={t('plots.count', {count: matchingPlots.length})}
              />
            </View>
          )
        }
        ListEmptyComponent={
          <NoMatches onClearFilters={() => onQueryChange('')} />
        }
      />
      <FloatingButton label={t('plots.new')} onPress={createPlot} />
    </View>
  );
};

export default PlotsTab;
