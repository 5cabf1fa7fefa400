import {useTranslation} from 'react-i18next';
import useDialogs from '../../../hooks/useDialogs';
import useIsOffline from '../../../hooks/useIsOffline';
import IconButton from '../IconButton';
import SearchButton from './SearchButton';

/** The header buttons of a detail screen: search, edit and a menu. */
const DetailActions = ({onEdit, menuTitle, menuActions}) => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const {showActionSheet} = useDialogs();
  return (
    <>
      <SearchButton />
      <IconButton
        icon="pen"
        label={t('common.edit')}
        isDisabled={isOffline}
        onPress={onEdit}
      />
      <IconButton
        icon="ellipsis"
        label={t('common.moreActions')}
        onPress={() =>
          showActionSheet({title: menuTitle, actions: menuActions})
        }
      />
    </>
  );
};

export default DetailActions;
