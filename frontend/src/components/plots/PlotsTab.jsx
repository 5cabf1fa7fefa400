import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useRecordsByField from '../../hooks/useRecordsByField';
import layout from '../../styles/base/layout';
import filterRecords from '../../utilities/search/filterRecords';
import {sortByTitle} from '../../utilities/sortRecords';
import FloatingButton from '../common/FloatingButton';
import NoMatches from '../common/NoMatches';
import ScreenSectionList from '../common/screen/ScreenSectionList';
import SearchField from '../common/SearchField';
import TabEmptyState from '../scenarios/TabEmptyState';
import PlotRow from './PlotRow';

const PlotsTab = ({scenarioId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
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
        onAction={createPlot}
      />
    );
  }
  return (
    <View style={layout.fill}>
      <View style={layout.toolbar}>
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('plots.search')}
        />
      </View>
      <ScreenSectionList
        sections={[
          {
            id: 'plots',
            label: t('plots.count', {count: matchingPlots.length}),
            items: matchingPlots,
            renderItem: plot => <PlotRow plot={plot} />,
          },
        ]}
        ListEmptyComponent={<NoMatches onClearFilters={() => setQuery('')} />}
      />
      <FloatingButton label={t('plots.new')} onPress={createPlot} />
    </View>
  );
};

export default PlotsTab;
