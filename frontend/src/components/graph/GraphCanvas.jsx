import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import Svg from 'react-native-svg';
import useClusterAppearance from '../../hooks/graph/useClusterAppearance';
import useStyles from '../../hooks/useStyles';
import layout from '../../styles/base/layout';
import graphStyles from '../../styles/components/graph';
import getRecordTitle from '../../utilities/getRecordTitle';
import findNodeAt from '../../utilities/graph/findNodeAt';
import placeNeighbours from '../../utilities/graph/placeNeighbours';
import placeOverviewLabels from '../../utilities/graph/placeOverviewLabels';
import projectLayout from '../../utilities/graph/projectLayout';
import FocusLayer from './FocusLayer';
import NetworkLayer from './NetworkLayer';
import OverviewLabelLayer from './OverviewLabelLayer';

/** The drawing is larger than the canvas, so that a pan reveals drawn content. */
const OVERSCAN_FACTOR = 2;

const createNeighbour = connection => ({
  id: connection.targetId,
  name: getRecordTitle(connection.target),
  connection,
});

/**
 * Draws `graphLayout` through a useGraphViewport result. `onTapNode` receives
 * undefined for a tap on the background. A neighbour of the focused role has
 * its `connection`.
 */
const GraphCanvas = ({
  graphLayout,
  canvasSize,
  graphViewport,
  focusedRoleId,
  connections,
  onTapNode,
}) => {
  const {t} = useTranslation();
  const styles = useStyles(graphStyles);
  const {getClusterName} = useClusterAppearance();
  const {viewport, gesture, gestureStyle, drawingStyle} = graphViewport;
  const projection = projectLayout(graphLayout, canvasSize, viewport);
  const focus =
    focusedRoleId in projection.nodesById
      ? placeNeighbours(
          projection,
          focusedRoleId,
          connections.map(createNeighbour),
        )
      : null;
  const overview = focus
    ? null
    : placeOverviewLabels(projection, getClusterName);
  const width = canvasSize.width * OVERSCAN_FACTOR;
  const height = canvasSize.height * OVERSCAN_FACTOR;

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart(({x, y}) => {
      const point = {x: x - canvasSize.width / 2, y: y - canvasSize.height / 2};
      const highlightedNode =
        focus &&
        findNodeAt(point, [focus.center, ...focus.nodes], focus.labels);
      onTapNode(
        highlightedNode ??
          findNodeAt(point, projection.nodes, overview?.nodeLabels),
      );
    });

  return (
    <GestureDetector gesture={Gesture.Race(gesture, tapGesture)}>
      <View
        accessible
        role="img"
        aria-label={t('relationships.graph.label')}
        style={layout.fill}>
        <Animated.View style={[styles.layer, gestureStyle]}>
          <View style={[styles.drawing, drawingStyle]}>
            <Svg
              width={width}
              height={height}
              viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
              <NetworkLayer projection={projection} isDimmed={Boolean(focus)} />
              {focus ? (
                <FocusLayer focus={focus} />
              ) : (
                <OverviewLabelLayer {...overview} />
              )}
            </Svg>
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

export default GraphCanvas;
