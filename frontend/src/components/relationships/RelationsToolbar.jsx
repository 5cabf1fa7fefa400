import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import relationshipStyles from '../../styles/components/relationships';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';
import IconButton from '../common/IconButton';

/** The faction chips of a useFactionFilter result, and the graph/list switch. */
const RelationsToolbar = ({factionFilter, isListView, onToggleView}) => {
  const {t} = useTranslation();
  const {options, selectedIds, isSingleChoice, toggleOption} = factionFilter;

  return (
    <View style={relationshipStyles.toolbar}>
      <View style={relationshipStyles.factionChips}>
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
