import {useNavigation} from '@react-navigation/native';
import partition from 'lodash/partition';
import {useTranslation} from 'react-i18next';
import usePlotCast from '../../hooks/plots/usePlotCast';
import useTrackRecent from '../../hooks/search/useTrackRecent';
import useDeleteAction from '../../hooks/useDeleteAction';
import useItemSheet from '../../hooks/useItemSheet';
import usePinAction from '../../hooks/usePinAction';
import {recordIcons} from '../../styles/tokens/icons';
import hasText from '../../utilities/hasText';
import Badge from '../common/Badge';
import EmptyState from '../common/EmptyState';
import DetailActions from '../common/screen/DetailActions';
import DetailScreen from '../common/screen/DetailScreen';
import ScreenSectionList from '../common/screen/ScreenSectionList';
import AutoLinkProvider from '../markdown/AutoLinkProvider';
import AddToPlotBar from './AddToPlotBar';
import HandOverSheet from './HandOverSheet';
import PlotOverview from './PlotOverview';
import PlotPartRow from './PlotPartRow';

const PlotDetail = ({plot}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const cast = usePlotCast(plot.id);
  const handOverSheet = useItemSheet();
  const pinAction = usePinAction('plots', plot.id);
  const deleteAction = useDeleteAction('plots', plot, {
    message: t('plots.deleteMessage'),
  });
  useTrackRecent('plots', plot.id);

  const [informedCast, uninformedCast] = partition(cast, ({plotPart}) =>
    hasText(plotPart.playerText),
  );
  const castSection = {
    id: 'cast',
    label: t('plots.whoKnows'),
    accessory: (
      <Badge
        icon="eye"
        label={t('plots.informedCount', {
          informedCount: informedCast.length,
          roleCount: cast.length,
        })}
      />
    ),
    items: [...informedCast, ...uninformedCast],
    renderItem: ({role, plotPart}) => (
      <PlotPartRow
        role={role}
        plotPart={plotPart}
        onHandOver={handOverSheet.openItem}
      />
    ),
  };

  return (
    <DetailScreen
      title={plot.title}
      actions={
        <DetailActions
          menuTitle={plot.title}
          menuActions={[pinAction, deleteAction]}
          onEdit={() =>
            navigation.push('PlotEditor', {
              scenarioId: plot.scenarioId,
              plotId: plot.id,
            })
          }
        />
      }>
      <AutoLinkProvider targetId={plot.scenarioId}>
        <ScreenSectionList
          sections={[castSection]}
          ListHeaderComponent={
            <PlotOverview plot={plot} roleCount={cast.length} />
          }
          ListEmptyComponent={
            <EmptyState
              icon={recordIcons.plotParts}
              title={t('plots.emptyCast.title')}
              message={t('plots.emptyCast.message')}
            />
          }
        />
      </AutoLinkProvider>
      <AddToPlotBar plot={plot} />
      <HandOverSheet
        plot={plot}
        plotPart={handOverSheet.item}
        {...handOverSheet.sheetProps}
      />
    </DetailScreen>
  );
};

export default PlotDetail;
