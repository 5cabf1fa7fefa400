import {View} from 'react-native';
import useIncrementalList from '../../hooks/markdown/useIncrementalList';
import useStyles from '../../hooks/useStyles';
import markdownStyles from '../../styles/components/markdown';
import MarkdownListItem from './MarkdownListItem';

const ITEM_BATCH_SIZE = 40;

const getMarker = (list, item) => {
  if (item.task) {
    return item.checked ? '✓' : '○';
  }
  // The number as written: renumbering would falsify a date such as "17. März".
  return list.ordered ? `${parseInt(item.raw, 10)}.` : '•';
};

/** `renderBlocks(tokens, format)` renders the content of one item. */
const MarkdownList = ({list, format, renderBlocks}) => {
  const styles = useStyles(markdownStyles);
  const visibleItems = useIncrementalList(list.items, ITEM_BATCH_SIZE);

  return (
    <View role="list" style={styles.list}>
      {visibleItems.map((item, index) => (
        <MarkdownListItem
          key={index}
          marker={getMarker(list, item)}
          tokens={item.tokens}
          format={format}
          renderBlocks={renderBlocks}
        />
      ))}
    </View>
  );
};

export default MarkdownList;
