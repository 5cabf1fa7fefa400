import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useBulkRoleActions from '../../hooks/scenarios/useBulkRoleActions';
import useIsOffline from '../../hooks/useIsOffline';
import useSheetState from '../../hooks/useSheetState';
import layout from '../../styles/base/layout';
import Button from '../common/Button';
import LinkButton from '../common/LinkButton';
import BottomBar from '../common/screen/BottomBar';
import SectionHeader from '../common/SectionHeader';
import FactionPickerSheet from '../factions/FactionPickerSheet';

/** Moves or deletes the selected roles. */
const RoleSelectionBar = ({scenarioId, selection}) => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const factionSheet = useSheetState();
  const {moveToFaction, confirmAndDelete} = useBulkRoleActions();
  const [isPending, setIsPending] = useState(false);
  const roleIds = [...selection.selectedIds];
  const isDisabled = isOffline || isPending || roleIds.length === 0;

  const endSelectionAfter = async pendingAction => {
    setIsPending(true);
    const hasTakenEffect = await pendingAction;
    setIsPending(false);
    if (hasTakenEffect) {
      selection.endSelection();
    }
  };

  return (
    <BottomBar>
      <View style={layout.fullWidth}>
        <SectionHeader
          label={t('roles.selectedCount', {count: roleIds.length})}>
          <LinkButton
            label={t('common.done')}
            onPress={selection.endSelection}
          />
        </SectionHeader>
      </View>
      <Button
        variant="danger"
        icon="trash"
        label={t('common.delete')}
        isDisabled={isDisabled}
        onPress={() => endSelectionAfter(confirmAndDelete(roleIds))}
        style={layout.grow}
      />
      <Button
        icon="right-left"
        label={t('roles.move')}
        isDisabled={isDisabled}
        onPress={factionSheet.openSheet}
        style={layout.grow}
      />
      <FactionPickerSheet
        scenarioId={scenarioId}
        onPick={faction => endSelectionAfter(moveToFaction(roleIds, faction))}
        {...factionSheet.sheetProps}
      />
    </BottomBar>
  );
};

export default RoleSelectionBar;
