import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useStyles from '../../hooks/useStyles';
import graphStyles from '../../styles/components/graph';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';
import IconButton from '../common/IconButton';

/** The faction chips of a useFactionFilter result, and the graph/list switch. */
const RelationsToolbar = ({factionFilter, isListView, onToggleView}) => {
  const {t} = useTranslation();
  const styles = useStyles(graphStyles);
  const {options, selectedIds, isSingleChoice, toggleOption} = factionFilter;

  return (
    <View style={styles.toolbar}>
      <View style={styles.factionChips}>
        <ChipRow>
          {options.map(option => (
            <Chip
              key={option.id}
              role={isSingleChoice ? 'radio' : 'checkbox'}
              label={option.name}
              dotColor={option.colour}
              isSelected={selectedIds.includes(option.id)}
              onPress={() => toggleOption(option.id)}
            />
          ))}
        </ChipRow>
      </View>
      <IconButton
        icon={isListView ? 'circle-nodes' : 'list-ul'}
        label={
          isListView
            ? t('relationships.showGraph')
            : t('relationships.showList')
        }
        onPress={onToggleView}
      />
    </View>
  );
};

export default RelationsToolbar;
