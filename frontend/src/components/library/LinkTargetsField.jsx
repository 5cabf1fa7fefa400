import differenceBy from 'lodash/differenceBy';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useLinkTargets from '../../hooks/library/useLinkTargets';
import useRecordList from '../../hooks/useRecordList';
import useSheetState from '../../hooks/useSheetState';
import layout from '../../styles/base/layout';
import {TARGET_ENTITY_TYPES} from '../../utilities/library/itemTypes';
import Chip from '../common/Chip';
import Field from '../common/forms/Field';
import RecordPickerSheet from '../common/sheets/RecordPickerSheet';

/** Edits one `targetType` of the `linkChanges` in `useLibraryItemForm`. */
const LinkTargetsField = ({control, itemId, targetType}) => {
  const {t} = useTranslation();
  const {field} = useController({control, name: `linkChanges.${targetType}`});
  const entityType = TARGET_ENTITY_TYPES[targetType];
  const allTargets = useRecordList(entityType);
  const linkedTargets = useLinkTargets(itemId, targetType, field.value);
  const pickerSheet = useSheetState();
  const addLabel = t(`library.editor.linkTo.${targetType}`);

  const setLinked = (targetIds, isLinked) =>
    field.onChange({
      ...field.value,
      ...Object.fromEntries(targetIds.map(id => [id, isLinked])),
    });

  return (
    <Field label={t(`library.editor.linked.${targetType}`)}>
      <View style={layout.wrapRow}>
        {linkedTargets.map(({id, title}) => (
          <Chip
            key={id}
            role="button"
            isSelected
            label={title}
            accessibilityLabel={t('library.links.unlinkItem', {title})}
            trailingIcon="xmark"
            onPress={() => setLinked([id], false)}
          />
        ))}
        <Chip icon="plus" label={addLabel} onPress={pickerSheet.openSheet} />
      </View>
      <RecordPickerSheet
        allowMultiple
        title={addLabel}
        entityType={entityType}
        records={differenceBy(allTargets, linkedTargets, 'id')}
        emptyMessage={t('library.editor.noTargets')}
        onPick={targetIds => setLinked(targetIds, true)}
        {...pickerSheet.sheetProps}
      />
    </Field>
  );
};

export default LinkTargetsField;
