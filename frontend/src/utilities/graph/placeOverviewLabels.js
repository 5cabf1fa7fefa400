import createLabelPlacer from './createLabelPlacer';

/** Below this node spacing, in points, only the clusters are labelled. */
const MIN_LABELLED_NODE_SPACING = 44;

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
  const nodeLabels =
    projection.nodeSpacing >= MIN_LABELLED_NODE_SPACING
      ? labelPlacer.placeLabels(projection.nodes)
      : [];
  return {clusterLabels, nodeLabels};
};

export default placeOverviewLabels;
