import useClusterAppearance from '../../hooks/graph/useClusterAppearance';
import {fonts} from '../../styles/tokens/typography';
import placeOverviewLabels from '../../utilities/graph/placeOverviewLabels';
import GraphLabel from './GraphLabel';

const OverviewLabelLayer = ({projection}) => {
  const {getClusterName} = useClusterAppearance();
  const {clusterLabels, nodeLabels} = placeOverviewLabels(
    projection,
    getClusterName,
  );

  return (
    <>
      {nodeLabels.map(label => (
        <GraphLabel key={label.id} label={label} fontFamily={fonts.medium} />
      ))}
      {clusterLabels.map(label => (
        <GraphLabel key={label.id} label={label} color="highlight" />
      ))}
    </>
  );
};

export default OverviewLabelLayer;
