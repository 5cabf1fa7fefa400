import {Text} from 'react-native';
import useStyles from '../../hooks/useStyles';
import searchStyles from '../../styles/components/search';
import findTermRanges from '../../utilities/search/findTermRanges';
import splitByRanges from '../../utilities/search/splitByRanges';

/** `text` with its matches of `terms` marked. It belongs inside an AppText. */
const HighlightedText = ({text, terms}) => {
  const styles = useStyles(searchStyles);

  return splitByRanges(text, findTermRanges(text, terms)).map(segment =>
    segment.range ? (
      <Text key={segment.range.start} style={styles.match}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
};

export default HighlightedText;
