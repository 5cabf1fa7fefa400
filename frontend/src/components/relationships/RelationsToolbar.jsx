import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import layout from '../../styles/base/layout';
import relationshipStyles from '../../styles/components/relationships';
import Chip from '../common/Chip';
import IconButton from '../common/IconButton';

/** The faction chips of a useFactionFilter result, and the graph/list switch. */
const RelationsToolbar = ({factionFilter, isListView, onToggleView}) => {
  const {t} = useTranslation();
  const {options, selectedIds, isSingleChoice, toggleOption} = factionFilter;

  const renderOption = ({item: option}) => (
    <Chip
      role={isSingleChoice ? 'radio' : 'checkbox'}
      label={option.name}
      dotColor={option.colour}
      isSelected={selectedIds.includes(option.id)}
      onPress={() => toggleOption(option.id)}
    />
  );

  return (
    <View style={relationshipStyles.toolbar}>
      <FlatList
        horizontal
        data={options}
        renderItem={renderOption}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={layout.fill}
        contentContainerStyle={relationshipStyles.factionChips}
      />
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
