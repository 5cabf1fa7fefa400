import {useTranslation} from 'react-i18next';
import useIsOffline from '../../hooks/useIsOffline';
import useOpenRecord from '../../hooks/useOpenRecord';
import {recordIcons} from '../../styles/tokens/icons';
import Chip from '../common/Chip';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';

const AffectedPlotRow = ({affectedPlot, onHandOver}) => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const openRecord = useOpenRecord();
  const {plot, remainingRoleIds} = affectedPlot;
  const isLastRole = remainingRoleIds.length === 0;

  return (
    <ListRow
      title={plot.title}
      subtitle={
        isLastRole
          ? t('dropOut.nobodyRemains')
          : t('dropOut.remainingRoles', {count: remainingRoleIds.length})
      }
      subtitleLineCount={2}
      leading={
        isLastRole ? (
          <IconTile icon="triangle-exclamation" tone="highlight" />
        ) : (
          <IconTile icon={recordIcons.plots} />
        )
      }
      onPress={() => openRecord('plots', plot)}
      accessory={
        <Chip
          label={t('dropOut.handOver')}
          accessibilityLabel={t('dropOut.handOverPlot', {title: plot.title})}
          isDisabled={isOffline}
          onPress={() => onHandOver(affectedPlot)}
        />
      }
    />
  );
};

export default AffectedPlotRow;
