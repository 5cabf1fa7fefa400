import {Circle, G, Path} from 'react-native-svg';
import useClusterAppearance from '../../hooks/graph/useClusterAppearance';
import useTheme from '../../hooks/useTheme';

const DIMMED_OPACITY = 0.28;
const DENSE_EDGE_COUNT = 60;

/** Draws the clusters, edges and nodes of a projected layout. */
const NetworkLayer = ({projection, isDimmed}) => {
  const {colors} = useTheme();
  const {getClusterColor} = useClusterAppearance();
  const {clusters, edges, nodes} = projection;
  const edgePath = edges
    .map(
      ({source, target}) => `M${source.x} ${source.y}L${target.x} ${target.y}`,
    )
    .join('');

  return (
    <G opacity={isDimmed ? DIMMED_OPACITY : 1}>
      {clusters.map(({id, x, y, radius}) => (
        <Circle
          key={id}
          cx={x}
          cy={y}
          r={radius}
          fill={getClusterColor(id)}
          fillOpacity={0.1}
          stroke={getClusterColor(id)}
          strokeOpacity={0.35}
        />
      ))}
      <Path
        d={edgePath}
        stroke={colors.textHint}
        strokeOpacity={edges.length > DENSE_EDGE_COUNT ? 0.25 : 0.45}
      />
      {nodes.map(({id, x, y, radius, clusterId}) => (
        <Circle
          key={id}
          cx={x}
          cy={y}
          r={radius}
          fill={getClusterColor(clusterId)}
        />
      ))}
    </G>
  );
};

export default NetworkLayer;
