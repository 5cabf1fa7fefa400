import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../styles/base/layout';
import {recordIcons} from '../../styles/tokens/icons';
import Chip from '../common/Chip';

const INITIAL_CHIP_COUNT = 5;
const CHIP_COUNT_STEP = 40;

/** Wrapping chips for the first of `items`. If there are more, the last chip shows them. */
const ItemChips = ({items, getChipProps}) => {
  const {t} = useTranslation();
  const [chipCount, setChipCount] = useState(INITIAL_CHIP_COUNT);
  const visibleItems =
    items.length > chipCount ? items.slice(0, chipCount - 1) : items;
  const hiddenCount = items.length - visibleItems.length;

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
      {hiddenCount > 0 && (
        <Chip
          label={t('common.moreOptions', {hiddenCount})}
          trailingIcon="chevron-down"
          onPress={() => setChipCount(chipCount + CHIP_COUNT_STEP)}
        />
      )}
    </View>
  );
};

export default ItemChips;
