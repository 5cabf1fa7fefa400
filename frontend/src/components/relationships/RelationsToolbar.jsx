import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import layout from '../../styles/base/layout';
import relationshipStyles from '../../styles/components/relationships';
import Chip from '../common/Chip';
import IconButton from '../common/IconButton';

/** The faction chips of a useFactionFilter result, and the graph/list switch. */
const RelationsToolbar = ({factionFilter, isListView, onToggleView}) => {
  const {t} = useTranslation();
  const {groups, selectedIds, isSingleChoice, toggleGroup} = factionFilter;

  const renderGroup = ({item: {id, faction}}) => (
    <Chip
      role={isSingleChoice ? 'radio' : 'checkbox'}
      label={faction?.name ?? t('factions.unassigned')}
      dotColor={faction?.colour}
      isSelected={selectedIds.includes(id)}
      onPress={() => toggleGroup(id)}
    />
  );

  return (
    <View style={relationshipStyles.toolbar}>
      <FlatList
        horizontal
        data={groups}
        renderItem={renderGroup}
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
