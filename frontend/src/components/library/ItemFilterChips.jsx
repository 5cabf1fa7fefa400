import xor from 'lodash/xor';
import {useTranslation} from 'react-i18next';
import {recordIcons} from '../../styles/tokens/icons';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';

/** The chips of a `useItemFilter` result: types, if the list has several, and tags. */
const ItemFilterChips = ({itemFilter}) => {
  const {t} = useTranslation();
  const {filter, offeredTypes, offeredTags, updateFilter} = itemFilter;
  const hasTypeChips = offeredTypes.length > 1 || filter.type !== null;

  if (!hasTypeChips && offeredTags.length === 0) {
    return null;
  }

  return (
    <ChipRow>
      {hasTypeChips &&
        offeredTypes.map(type => (
          <Chip
            key={type}
            label={t(`library.tabs.${type}`)}
            icon={recordIcons[type]}
            isSelected={filter.type === type}
            onPress={() =>
              updateFilter({type: filter.type === type ? null : type})
            }
          />
        ))}
      {offeredTags.map(tag => (
        <Chip
          key={tag}
          label={tag}
          isSelected={filter.tags.includes(tag)}
          onPress={() => updateFilter({tags: xor(filter.tags, [tag])})}
        />
      ))}
    </ChipRow>
  );
};

export default ItemFilterChips;
