import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import useDialogs from '../useDialogs';

/** Asks what to do with unsaved changes before the screen is left in any way. */
const useDiscardQuestion = ({hasUnsavedChanges, onDiscard}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showActionSheet} = useDialogs();

  usePreventRemove(hasUnsavedChanges, ({data: {action}}) =>
    showActionSheet({
      title: t('editor.discard.title'),
      actions: [
        {label: t('editor.keepEditing'), icon: 'pen'},
        {
          label: t('editor.discard.keepForLater'),
          description: t('editor.discard.keepForLaterHint'),
          icon: 'clock',
          onPress: () => navigation.dispatch(action),
        },
        {
          label: t('editor.discard.confirm'),
          icon: 'trash-can',
          isDestructive: true,
          onPress: () => {
            onDiscard();
            navigation.dispatch(action);
          },
        },
      ],
    }),
  );
};

export default useDiscardQuestion;
