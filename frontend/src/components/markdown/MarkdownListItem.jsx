import {memo} from 'react';
import {View} from 'react-native';
import useStyles from '../../hooks/useStyles';
import layout from '../../styles/base/layout';
import markdownStyles, {
  getParagraphStyle,
} from '../../styles/components/markdown';
import AppText from '../common/AppText';

const MarkdownListItem = ({marker, tokens, format, renderBlocks}) => {
  const styles = useStyles(markdownStyles);

  return (
    <View role="listitem" style={styles.listItem}>
      <AppText
        color="textSubtle"
        style={[getParagraphStyle(format), styles.listMarker]}>
        {marker}
      </AppText>
      <View style={[layout.fill, styles.list]}>
        {renderBlocks(tokens, format)}
      </View>
    </View>
  );
};

export default memo(MarkdownListItem);
