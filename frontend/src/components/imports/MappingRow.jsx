import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useDialogs from '../../hooks/useDialogs';
import styles from '../../styles/components/imports';
import Chip from '../common/Chip';
import ListRow from '../common/ListRow';

/**
 * A column or directory and what it becomes. `options` are action sheet actions
 * with a `value`; `selectedValues` is empty when it is left out, which
 * `onChange` reports as null.
 */
const MappingRow = ({title, subtitle, options, selectedValues, onChange}) => {
  const {t} = useTranslation();
  const {showActionSheet} = useDialogs();
  const isIgnored = selectedValues.length === 0;
  const actions = [
    ...options.map(option => ({
      ...option,
      isSelected: selectedValues.includes(option.value),
      onPress: () => onChange(option.value),
    })),
    {
      label: t('imports.ignore'),
      isSelected: isIgnored,
      onPress: () => onChange(null),
    },
  ];
  const selectionLabel = actions
    .filter(action => action.isSelected)
    .map(action => action.label)
    .join(', ');

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      label={`${title}: ${selectionLabel}`}
      trailing={
        <View style={styles.mappingChoice}>
          <Chip
            role="button"
            label={selectionLabel}
            trailingIcon="chevron-down"
            isSelected={!isIgnored}
          />
        </View>
      }
      onPress={() =>
        showActionSheet({title, message: subtitle || undefined, actions})
      }
    />
  );
};

export default MappingRow;
