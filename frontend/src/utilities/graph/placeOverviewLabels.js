import createLabelPlacer from './createLabelPlacer';

const MIN_LABELLED_NODE_SPACING = 44;
const SMALL_GRAPH_NODE_COUNT = 20;

const isTooDenseForLabels = ({nodes, nodeSpacing}) =>
  nodes.length > SMALL_GRAPH_NODE_COUNT &&
  nodeSpacing < MIN_LABELLED_NODE_SPACING;

/**
 * Labels the clusters of a projected layout, then as many nodes as fit without
 * covering a node or another label.
 */
const placeOverviewLabels = (projection, getClusterName) => {
  const labelPlacer = createLabelPlacer(projection.visibleBox);
  labelPlacer.reserveCircles(projection.nodes);
  const clusterLabels = labelPlacer.placeLabels(
    projection.clusters.map(cluster => ({
      ...cluster,
      name: getClusterName(cluster.id),
    })),
  );
  const nodeLabels = isTooDenseForLabels(projection)
    ? []
    : labelPlacer.placeLabels(projection.nodes);
  return {clusterLabels, nodeLabels};
};

export default placeOverviewLabels;
