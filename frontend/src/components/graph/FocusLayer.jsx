import {Circle, Line} from 'react-native-svg';
import useClusterAppearance from '../../hooks/graph/useClusterAppearance';
import useTheme from '../../hooks/useTheme';
import {isOrganizerOnly} from '../../utilities/relationships/connections';
import GraphLabel from './GraphLabel';

/**
 * Draws a placeNeighbours result. An NPC is a hollow circle, and an
 * organizer-only relationship is a dashed line.
 */
const FocusLayer = ({focus: {center, nodes, labels}}) => {
  const {colors} = useTheme();
  const {getClusterColor} = useClusterAppearance();

  return (
    <>
      {nodes.map(({id, x, y, connection}) => (
        <Line
          key={id}
          x1={center.x}
          y1={center.y}
          x2={x}
          y2={y}
          stroke={colors.highlight}
          strokeWidth={connection.isNpc ? 1 : 1.75}
          strokeOpacity={connection.isNpc ? 0.55 : 1}
          strokeDasharray={isOrganizerOnly(connection) ? '4 4' : undefined}
        />
      ))}
      {nodes.map(({id, x, y, radius, connection: {isNpc, target}}) => (
        <Circle
          key={id}
          cx={x}
          cy={y}
          r={isNpc ? radius - 1.5 : radius}
          fill={isNpc ? colors.surface : getClusterColor(target.factionId)}
          stroke={isNpc ? colors.textSubtle : undefined}
          strokeWidth={1.5}
        />
      ))}
      <Circle
        cx={center.x}
        cy={center.y}
        r={center.radius}
        fill={getClusterColor(center.clusterId)}
        stroke={colors.text}
        strokeWidth={2.5}
      />
      {labels.map(label => (
        <GraphLabel key={label.id} label={label} />
      ))}
    </>
  );
};

export default FocusLayer;
