import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../styles/base/layout';
import {recordIcons} from '../../styles/tokens/icons';
import Chip from '../common/Chip';

const COLLAPSED_ITEM_COUNT = 4;

/** Wrapping chips for `items`; a long list starts collapsed. */
const ItemChips = ({items, getChipProps}) => {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = items.length - COLLAPSED_ITEM_COUNT;
  const isCollapsed = !isExpanded && hiddenCount > 1;
  const visibleItems = isCollapsed
    ? items.slice(0, COLLAPSED_ITEM_COUNT)
    : items;

  return (
    <View style={layout.wrapRow}>
      {visibleItems.map(item => (
        <Chip
          key={item.id}
          label={item.title}
          icon={recordIcons[item.type]}
          {...getChipProps(item)}
        />
      ))}
      {isCollapsed && (
        <Chip
          label={t('common.moreOptions', {hiddenCount})}
          trailingIcon="chevron-down"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
};

export default ItemChips;
