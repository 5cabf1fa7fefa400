import {useTranslation} from 'react-i18next';
import {deleteRoles, moveRoles} from '../../services/scenarioService';
import {showToast} from '../../services/toastService';
import useDialogs from '../useDialogs';
import useRecordActions from '../useRecordActions';

/** Returns actions on several roles. Each resolves to true if it took effect. */
const useBulkRoleActions = () => {
  const {t} = useTranslation();
  const {requestConfirmation} = useDialogs();
  const {runWrite, restoreRecords} = useRecordActions();

  const moveToFaction = async (roleIds, faction) => {
    const {isSuccess} = await runWrite(() =>
      moveRoles(roleIds, faction?.id ?? null),
    );
    if (isSuccess) {
      showToast({
        message: t('roles.moved', {
          count: roleIds.length,
          factionName: faction?.name ?? t('factions.unassigned'),
        }),
      });
    }
    return isSuccess;
  };

  const confirmAndDelete = async roleIds => {
    const count = roleIds.length;
    const isConfirmed = await requestConfirmation({
      title: t('roles.deleteQuestion', {count}),
      message: t('roles.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) {
      return false;
    }
    const {isSuccess} = await runWrite(() => deleteRoles(roleIds));
    if (isSuccess) {
      showToast({
        message: t('roles.deleted', {count}),
        actionLabel: t('trash.undo'),
        onAction: () => restoreRecords(roleIds),
      });
    }
    return isSuccess;
  };

  return {moveToFaction, confirmAndDelete};
};

export default useBulkRoleActions;
