import {Circle, Path} from 'react-native-svg';
import useClusterAppearance from '../../hooks/graph/useClusterAppearance';
import useTheme from '../../hooks/useTheme';

const DIMMED_OPACITY = 0.28;
const DENSE_EDGE_COUNT = 60;

/** Draws the clusters, edges and nodes of a projected layout. */
const NetworkLayer = ({projection, isDimmed}) => {
  const {colors} = useTheme();
  const {getClusterColor} = useClusterAppearance();
  const {clusters, edges, nodes} = projection;
  // Set per shape, because group opacity costs an offscreen bitmap on Android.
  const opacity = isDimmed ? DIMMED_OPACITY : 1;
  const edgeOpacity = edges.length > DENSE_EDGE_COUNT ? 0.3 : 0.5;
  const edgePath = edges
    .map(
      ({source, target}) => `M${source.x} ${source.y}L${target.x} ${target.y}`,
    )
    .join('');

  return (
    <>
      {clusters.map(({id, x, y, radius}) => (
        <Circle
          key={id}
          cx={x}
          cy={y}
          r={radius}
          fill={getClusterColor(id)}
          fillOpacity={0.1 * opacity}
          stroke={getClusterColor(id)}
          strokeOpacity={0.35 * opacity}
        />
      ))}
      <Path
        d={edgePath}
        stroke={colors.textHint}
        strokeOpacity={edgeOpacity * opacity}
      />
      {nodes.map(({id, x, y, radius, clusterId}) => (
        <Circle
          key={id}
          cx={x}
          cy={y}
          r={radius}
          fill={getClusterColor(clusterId)}
          fillOpacity={opacity}
        />
      ))}
    </>
  );
};

export default NetworkLayer;
