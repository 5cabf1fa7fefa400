import keyBy from 'lodash/keyBy';
import partition from 'lodash/partition';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useAddPlotParts from '../../hooks/plots/useAddPlotParts';
import useIsOffline from '../../hooks/useIsOffline';
import useOpenRecord from '../../hooks/useOpenRecord';
import useRecordsByField from '../../hooks/useRecordsByField';
import useSheetState from '../../hooks/useSheetState';
import layout from '../../styles/base/layout';
import getTextPreview from '../../utilities/markdown/getTextPreview';
import {sortByTitle} from '../../utilities/sortRecords';
import ExpandableRowGroup from '../common/ExpandableRowGroup';
import LinkButton from '../common/LinkButton';
import ListRow from '../common/ListRow';
import RecordIcon from '../common/RecordIcon';
import SectionHeader from '../common/SectionHeader';
import RecordPickerSheet from '../common/sheets/RecordPickerSheet';

const RolePlotsSection = ({role}) => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const openRecord = useOpenRecord();
  const {openSheet, sheetProps} = useSheetState();
  const {addPlotParts, isAdding} = useAddPlotParts();
  const plots = useRecordsByField('plots', 'scenarioId', role.scenarioId);
  const plotPartsByPlotId = keyBy(
    useRecordsByField('plotParts', 'roleId', role.id),
    'plotId',
  );
  const [rolePlots, otherPlots] = partition(
    plots,
    plot => plot.id in plotPartsByPlotId,
  );

  const renderPlot = plot => (
    <ListRow
      key={plot.id}
      title={plot.title}
      subtitle={
        getTextPreview(plotPartsByPlotId[plot.id].playerText) ||
        t('plots.part.notTold')
      }
      leading={<RecordIcon entityType="plots" record={plot} />}
      hasChevron
      onPress={() => openRecord('plots', plot)}
    />
  );

  return (
    <View style={layout.tightStack}>
      <SectionHeader label={t('plots.title')}>
        <LinkButton
          label={t('common.add')}
          accessibilityLabel={t('plots.addToPlot')}
          isDisabled={isOffline || isAdding}
          onPress={openSheet}
        />
      </SectionHeader>
      <ExpandableRowGroup
        items={sortByTitle(rolePlots)}
        emptyMessage={t('plots.roleEmpty', {name: role.name})}
        renderItem={renderPlot}
      />
      <RecordPickerSheet
        {...sheetProps}
        title={t('plots.addToPlot')}
        entityType="plots"
        records={otherPlots}
        getSubtitle={plot => getTextPreview(plot.organizerNotes)}
        emptyMessage={t('plots.picker.noPlots')}
        allowMultiple
        onPick={plotIds =>
          addPlotParts(plotIds.map(plotId => ({plotId, roleId: role.id})))
        }
      />
    </View>
  );
};

export default RolePlotsSection;
