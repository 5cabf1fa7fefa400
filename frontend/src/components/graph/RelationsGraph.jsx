import pick from 'lodash/pick';
import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useGraphLayout from '../../hooks/graph/useGraphLayout';
import useGraphViewport from '../../hooks/graph/useGraphViewport';
import useRoleConnections from '../../hooks/relationships/useRoleConnections';
import useIsOffline from '../../hooks/useIsOffline';
import useItemSheet from '../../hooks/useItemSheet';
import useStyles from '../../hooks/useStyles';
import {getBottomInsetStyle} from '../../styles/base/insets';
import graphStyles from '../../styles/components/graph';
import {spacing} from '../../styles/tokens/spacing';
import buildGraph from '../../utilities/graph/buildGraph';
import RowGroup from '../common/RowGroup';
import Spinner from '../common/Spinner';
import ConnectionSheet from '../relationships/ConnectionSheet';
import FocusedRoleRow from './FocusedRoleRow';
import GraphCanvas from './GraphCanvas';
import GraphSummaryRow from './GraphSummaryRow';

/**
 * The graph view of the Relations tab. Tapping a neighbour that has no node of
 * its own (an NPC, or a role that is filtered out) opens the relationship.
 */
const RelationsGraph = ({roles, relationships, focusedRole, onFocusRole}) => {
  const styles = useStyles(graphStyles);
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const [canvasSize, setCanvasSize] = useState(null);
  const graph = useMemo(
    () => buildGraph(roles, relationships),
    [roles, relationships],
  );
  const graphLayout = useGraphLayout(graph);
  const graphViewport = useGraphViewport(canvasSize);
  const connections = useRoleConnections(focusedRole?.id);
  const {item: openConnection, openItem, sheetProps} = useItemSheet();

  const handleTapNode = node =>
    node && !graph.nodes.some(({id}) => id === node.id)
      ? openItem(node.connection)
      : onFocusRole(node?.id);

  return (
    <View style={[styles.container, getBottomInsetStyle(insets, spacing.md)]}>
      <View
        style={styles.canvas}
        onLayout={({nativeEvent}) =>
          setCanvasSize(pick(nativeEvent.layout, ['width', 'height']))
        }>
        {graphLayout && canvasSize?.height > 0 ? (
          <GraphCanvas
            graphLayout={graphLayout}
            canvasSize={canvasSize}
            graphViewport={graphViewport}
            focusedRoleId={focusedRole?.id}
            connections={connections}
            onTapNode={handleTapNode}
          />
        ) : (
          <View aria-busy style={styles.layer}>
            <Spinner size="large" />
          </View>
        )}
      </View>
      <View style={!isOffline && styles.footerBesideButton}>
        <RowGroup>
          {focusedRole ? (
            <FocusedRoleRow role={focusedRole} connections={connections} />
          ) : (
            <GraphSummaryRow
              nodeCount={graph.nodes.length}
              roleCount={roles.length}
              graphViewport={graphViewport}
            />
          )}
        </RowGroup>
      </View>
      {openConnection && (
        <ConnectionSheet connection={openConnection} {...sheetProps} />
      )}
    </View>
  );
};

export default RelationsGraph;
