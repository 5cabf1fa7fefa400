import {useTranslation} from 'react-i18next';
import getRecordTitle from '../utilities/getRecordTitle';
import useDeleteAndGoBack from './useDeleteAndGoBack';
import useDialogs from './useDialogs';
import useIsOffline from './useIsOffline';
import useRecordActions from './useRecordActions';

/** Returns a detail screen's menu action that confirms, deletes and goes back. */
const useDeleteAction = (
  entityType,
  record,
  {message, shouldGoBack = true} = {},
) => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const {requestConfirmation} = useDialogs();
  const {deleteRecord} = useRecordActions();
  const deleteAndGoBack = useDeleteAndGoBack();

  const confirmAndDelete = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('common.deleteQuestion', {title: getRecordTitle(record)}),
      message: message ?? t('common.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) {
      return;
    }
    const runDeletion = shouldGoBack ? deleteAndGoBack : deleteRecord;
    await runDeletion(entityType, record.id);
  };

  return {
    label: t('common.delete'),
    icon: 'trash',
    isDestructive: true,
    isDisabled: isOffline,
    onPress: confirmAndDelete,
  };
};

export default useDeleteAction;
