import xor from 'lodash/xor';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../../styles/base/layout';
import Chip from '../Chip';
import Field from './Field';

const COLLAPSED_OPTION_COUNT = 6;

/**
 * A react-hook-form choice among `options` (`{value, label, dotColor?}`). With
 * `allowMultiple` the value is an array. A long list starts collapsed to its
 * first options and the selected ones.
 */
const ChipSelectField = ({
  control,
  name,
  label,
  hint,
  options,
  allowMultiple = false,
  onChange,
}) => {
  const {t} = useTranslation();
  const {field} = useController({control, name});
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedValues = allowMultiple ? field.value : [field.value];
  const visibleOptions = options.filter(
    ({value}, index) =>
      isExpanded ||
      index < COLLAPSED_OPTION_COUNT ||
      selectedValues.includes(value),
  );
  const hiddenCount = options.length - visibleOptions.length;

  const selectValue = value => {
    const fieldValue = allowMultiple ? xor(field.value, [value]) : value;
    field.onChange(fieldValue);
    onChange?.(fieldValue);
  };

  return (
    <Field label={label} hint={hint}>
      <View
        role={allowMultiple ? 'group' : 'radiogroup'}
        aria-label={label}
        style={layout.wrapRow}>
        {visibleOptions.map(({value, ...chipProps}) => (
          <Chip
            key={String(value)}
            role={allowMultiple ? 'checkbox' : 'radio'}
            isSelected={selectedValues.includes(value)}
            onPress={() => selectValue(value)}
            {...chipProps}
          />
        ))}
        {hiddenCount > 0 && (
          <Chip
            label={t('common.moreOptions', {hiddenCount})}
            trailingIcon="chevron-down"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
    </Field>
  );
};

export default ChipSelectField;
