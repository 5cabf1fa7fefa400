import {useMemo} from 'react';
import {ScrollView, View, useWindowDimensions} from 'react-native';
import useIncrementalList from '../../hooks/markdown/useIncrementalList';
import useStyles from '../../hooks/useStyles';
import layout from '../../styles/base/layout';
import markdownStyles from '../../styles/components/markdown';
import getColumnWidths from '../../utilities/markdown/getColumnWidths';
import MarkdownTableRow from './MarkdownTableRow';

const ROW_BATCH_SIZE = 25;
const CELL_FONT_SCALE = 0.85;

/** A table that fills the width, and scrolls sideways when it needs more. */
const MarkdownTable = ({table, format}) => {
  const styles = useStyles(markdownStyles);
  const {fontScale} = useWindowDimensions();
  const visibleRows = useIncrementalList(table.rows, ROW_BATCH_SIZE);
  const rowProps = useMemo(() => {
    const fontSize = format.fontSize * CELL_FONT_SCALE;
    return {
      format: {...format, fontSize},
      columnWidths: getColumnWidths(table, fontSize * fontScale),
    };
  }, [fontScale, format, table]);

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      style={styles.table}
      contentContainerStyle={layout.grow}>
      <View style={layout.grow}>
        <MarkdownTableRow isHeader cells={table.header} {...rowProps} />
        {visibleRows.map((cells, index) => (
          <MarkdownTableRow key={index} cells={cells} {...rowProps} />
        ))}
      </View>
    </ScrollView>
  );
};

export default MarkdownTable;
