import {useTranslation} from 'react-i18next';
import usePin from './search/usePin';

/** Returns a detail screen's menu action that pins or unpins its record. */
const usePinAction = (entityType, id) => {
  const {t} = useTranslation();
  const {isPinned, togglePin} = usePin(entityType, id);
  return {
    label: isPinned ? t('common.unpin') : t('common.pin'),
    icon: 'thumbtack',
    onPress: togglePin,
  };
};

export default usePinAction;
