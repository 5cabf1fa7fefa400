import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import useBulkRoleActions from '../../hooks/scenarios/useBulkRoleActions';
import useDeleteAction from '../../hooks/useDeleteAction';
import useIsOffline from '../../hooks/useIsOffline';
import usePinAction from '../../hooks/usePinAction';
import useSheetState from '../../hooks/useSheetState';
import DetailActions from '../common/screen/DetailActions';
import FactionPickerSheet from '../factions/FactionPickerSheet';
import PrintSheet from '../print/PrintSheet';

/** The header buttons of Role detail, and the sheets that they open. */
const RoleActions = ({role}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const factionSheet = useSheetState();
  const printSheet = useSheetState();
  const {moveToFaction} = useBulkRoleActions();
  const pinAction = usePinAction('roles', role.id);
  const deleteAction = useDeleteAction('roles', role, {
    message: t('roles.deleteMessage'),
  });
  const {id: roleId, scenarioId} = role;

  return (
    <>
      <DetailActions
        onEdit={() => navigation.push('RoleEditor', {scenarioId, roleId})}
        menuTitle={role.name}
        menuActions={[
          pinAction,
          {
            label: t('roles.moveToFaction'),
            icon: 'right-left',
            isDisabled: isOffline,
            onPress: factionSheet.openSheet,
          },
          {
            label: t('dropOut.title'),
            icon: 'user-slash',
            onPress: () => navigation.push('RoleDropOut', {roleId}),
          },
          {
            label: t('common.print'),
            icon: 'print',
            onPress: printSheet.openSheet,
          },
          deleteAction,
        ]}
      />
      <FactionPickerSheet
        scenarioId={scenarioId}
        onPick={faction => moveToFaction([roleId], faction)}
        {...factionSheet.sheetProps}
      />
      <PrintSheet entityType="roles" record={role} {...printSheet.sheetProps} />
    </>
  );
};

export default RoleActions;
