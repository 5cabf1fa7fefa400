import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import getRecordTitle from '../utilities/getRecordTitle';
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
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const {requestConfirmation} = useDialogs();
  const {deleteRecord} = useRecordActions();

  const confirmAndDelete = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('common.deleteQuestion', {title: getRecordTitle(record)}),
      message: message ?? t('common.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) {
      return;
    }
    const {isSuccess} = await deleteRecord(entityType, record.id);
    if (isSuccess && shouldGoBack && navigation.isFocused()) {
      navigation.goBack();
    }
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
