import {useContext} from 'react';
import {Text} from 'react-native';
import AutoLinkContext from '../../context/AutoLinkContext';
import useStyles from '../../hooks/useStyles';
import markdownStyles, {getFontStyle} from '../../styles/components/markdown';
import findTappableRanges from '../../utilities/markdown/findTappableRanges';
import splitByRanges from '../../utilities/search/splitByRanges';
import DiceRollText from './DiceRollText';

/** Plain text, with the automatic links and dice rolls of an AutoLinkProvider. */
const TappableText = ({text, format}) => {
  const styles = useStyles(markdownStyles);
  const autoLinks = useContext(AutoLinkContext);

  if (!autoLinks) {
    return text;
  }

  const {linkIndex, excludedId, openPreview} = autoLinks;
  const ranges = findTappableRanges(text, linkIndex, excludedId);

  return splitByRanges(text, ranges).map(segment => {
    if (!segment.range) {
      return segment.text;
    }
    const {start, notation, target} = segment.range;
    return target ? (
      <Text
        key={start}
        role="link"
        onPress={() => openPreview(target.entityType, target.record.id)}
        style={[getFontStyle({...format, isBold: true}), styles.autoLink]}>
        {segment.text}
      </Text>
    ) : (
      <DiceRollText key={start} notation={notation} />
    );
  });
};

export default TappableText;
