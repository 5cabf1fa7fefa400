import {fonts} from '../../styles/tokens/typography';
import GraphLabel from './GraphLabel';

const OverviewLabelLayer = ({clusterLabels, nodeLabels}) => (
  <>
    {nodeLabels.map(label => (
      <GraphLabel key={label.id} label={label} fontFamily={fonts.medium} />
    ))}
    {clusterLabels.map(label => (
      <GraphLabel key={label.id} label={label} color="highlight" />
    ))}
  </>
);

export default OverviewLabelLayer;
