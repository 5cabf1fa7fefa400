import {memo} from 'react';
import xor from 'lodash/xor';
import {useTranslation} from 'react-i18next';
import {recordIcons} from '../../styles/tokens/icons';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';

/** The chips of a `useItemFilter` result: types, if the list has several, and tags. */
const ItemFilterChips = ({
  offeredTypes,
  offeredTags,
  selectedType,
  selectedTags,
  onChange,
}) => {
  const {t} = useTranslation();
  const hasTypeChips = offeredTypes.length > 1 || selectedType !== null;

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
            isSelected={selectedType === type}
            onPress={() =>
              onChange({type: selectedType === type ? null : type})
            }
          />
        ))}
      {offeredTags.map(tag => (
        <Chip
          key={tag}
          label={tag}
          isSelected={selectedTags.includes(tag)}
          onPress={() => onChange({tags: xor(selectedTags, [tag])})}
        />
      ))}
    </ChipRow>
  );
};

export default memo(ItemFilterChips);
