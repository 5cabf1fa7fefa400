import {useTranslation} from 'react-i18next';
import usePin from '../../hooks/search/usePin';
import IconButton from '../common/IconButton';

const PinButton = ({entityType, recordId}) => {
  const {t} = useTranslation();
  const {isPinned, togglePin} = usePin(entityType, recordId);

  return (
    <IconButton
      icon={isPinned ? 'thumbtack-slash' : 'thumbtack'}
      color={isPinned ? 'accent' : undefined}
      label={isPinned ? t('common.unpin') : t('common.pin')}
      onPress={togglePin}
    />
  );
};

export default PinButton;
