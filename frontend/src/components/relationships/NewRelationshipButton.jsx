import {useTranslation} from 'react-i18next';
import useIsOffline from '../../hooks/useIsOffline';
import useItemSheet from '../../hooks/useItemSheet';
import useSheetState from '../../hooks/useSheetState';
import getTextPreview from '../../utilities/markdown/getTextPreview';
import Button from '../common/Button';
import FloatingButton from '../common/FloatingButton';
import RecordPickerSheet from '../common/sheets/RecordPickerSheet';
import TargetPickerSheet from './TargetPickerSheet';

/** Asks for both ends of a new relationship; `focusedRole` presets its source. */
const NewRelationshipButton = ({roles, focusedRole, isFloating = false}) => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const sourcePicker = useSheetState();
  const targetPicker = useItemSheet();
  const ButtonComponent = isFloating ? FloatingButton : Button;

  return (
    <>
      <ButtonComponent
        icon="plus"
        isDisabled={isOffline}
        label={t('relationships.new')}
        onPress={() =>
          focusedRole
            ? targetPicker.openItem(focusedRole)
            : sourcePicker.openSheet()
        }
      />
      <RecordPickerSheet
        {...sourcePicker.sheetProps}
        title={t('relationships.picker.sourceTitle')}
        entityType="roles"
        records={roles}
        getSubtitle={role => getTextPreview(role.brief)}
        onPick={([roleId]) =>
          targetPicker.openItem(roles.find(role => role.id === roleId))
        }
      />
      {targetPicker.item && (
        <TargetPickerSheet
          source={targetPicker.item}
          {...targetPicker.sheetProps}
        />
      )}
    </>
  );
};

export default NewRelationshipButton;
