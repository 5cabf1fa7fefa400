import {useTranslation} from 'react-i18next';
import useCreateActions from '../../hooks/home/useCreateActions';
import useDialogs from '../../hooks/useDialogs';
import FloatingButton from '../common/FloatingButton';

/** Home's "+" button and its menu. */
const CreateButton = ({onStartDraft}) => {
  const {t} = useTranslation();
  const {showActionSheet} = useDialogs();
  const createActions = useCreateActions();
  const actions = [
    ...Object.values(createActions),
    {
      label: t('common.aiDraft'),
      icon: 'wand-magic-sparkles',
      onPress: onStartDraft,
    },
  ];
  return (
    <FloatingButton
      label={t('home.create')}
      onPress={() => showActionSheet({title: t('home.create'), actions})}
    />
  );
};

export default CreateButton;
