import {View} from 'react-native';
import useLinkedItems from '../../hooks/library/useLinkedItems';
import useRecordPreview from '../../hooks/useRecordPreview';
import useStyles from '../../hooks/useStyles';
import runModeStyles from '../../styles/components/runMode';
import {recordIcons} from '../../styles/tokens/icons';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';

/** The adventure's linked items, each one tap from its preview. */
const LinkedItemBar = ({adventureId}) => {
  const styles = useStyles(runModeStyles);
  const items = useLinkedItems(adventureId);
  const openPreview = useRecordPreview();

  if (items.length === 0) {
    return null;
  }
  return (
    <View style={styles.linkedItems}>
      <ChipRow>
        {items.map(item => (
          <Chip
            key={item.id}
            icon={recordIcons[item.type]}
            label={item.title}
            onPress={() => openPreview('libraryItems', item.id)}
          />
        ))}
      </ChipRow>
    </View>
  );
};

export default LinkedItemBar;
