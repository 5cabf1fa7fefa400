import {memo} from 'react';
import {View} from 'react-native';
import useStyles from '../../hooks/useStyles';
import markdownStyles, {getCellStyle} from '../../styles/components/markdown';
import MarkdownParagraph from './MarkdownParagraph';

const MarkdownTableRow = ({cells, columnWidths, format, isHeader = false}) => {
  const styles = useStyles(markdownStyles);

  return (
    <View style={isHeader ? styles.tableHeader : styles.tableRow}>
      {cells.map((cell, index) => (
        <MarkdownParagraph
          key={index}
          tokens={cell.tokens}
          format={{...format, isBold: isHeader}}
          style={getCellStyle(columnWidths[index], cell.align)}
        />
      ))}
    </View>
  );
};

export default memo(MarkdownTableRow);
