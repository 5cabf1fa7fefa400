import {FlatList} from 'react-native';
import useLinkedItems from '../../hooks/library/useLinkedItems';
import useRecordPreview from '../../hooks/useRecordPreview';
import useStyles from '../../hooks/useStyles';
import chipStyles from '../../styles/components/chips';
import {recordIcons} from '../../styles/tokens/icons';
import Chip from '../common/Chip';

/** The adventure's linked items, each one tap from its preview. */
const LinkedItemBar = ({adventureId}) => {
  const styles = useStyles(chipStyles);
  const items = useLinkedItems(adventureId);
  const openPreview = useRecordPreview();

  if (items.length === 0) {
    return null;
  }
  return (
    <FlatList
      horizontal
      data={items}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollRow}
      contentContainerStyle={styles.scrollRowContent}
      renderItem={({item}) => (
        <Chip
          icon={recordIcons[item.type]}
          label={item.title}
          onPress={() => openPreview('libraryItems', item.id)}
        />
      )}
    />
  );
};

export default LinkedItemBar;
