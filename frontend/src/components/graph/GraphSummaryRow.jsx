import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useStyles from '../../hooks/useStyles';
import graphStyles from '../../styles/components/graph';
import {INITIAL_VIEWPORT, MAX_SCALE} from '../../utilities/graph/viewport';
import IconButton from '../common/IconButton';
import ListRow from '../common/ListRow';

const ZOOM_STEP = 1.6;

/** The number of roles in the graph, and the button alternative to a pinch. */
const GraphSummaryRow = ({nodeCount, roleCount, graphViewport}) => {
  const {t} = useTranslation();
  const styles = useStyles(graphStyles);
  const {viewport, zoomBy, resetViewport} = graphViewport;

  return (
    <ListRow
      title={
        nodeCount < roleCount
          ? t('relationships.graph.truncatedCount', {nodeCount, roleCount})
          : t('roles.count', {count: roleCount})
      }
      subtitle={
        nodeCount < roleCount
          ? t('relationships.graph.truncatedHint')
          : t('relationships.graph.hint')
      }
      accessory={
        <View style={styles.zoomButtons}>
          {viewport !== INITIAL_VIEWPORT && (
            <IconButton
              icon="expand"
              variant="plain"
              color="text"
              label={t('relationships.graph.showAll')}
              onPress={resetViewport}
            />
          )}
          <IconButton
            icon="magnifying-glass-plus"
            variant="plain"
            color="text"
            label={t('relationships.graph.zoomIn')}
            isDisabled={viewport.scale === MAX_SCALE}
            onPress={() => zoomBy(ZOOM_STEP)}
          />
        </View>
      }
    />
  );
};

export default GraphSummaryRow;
