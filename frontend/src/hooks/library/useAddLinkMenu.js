import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {recordIcons} from '../../styles/tokens/icons';
import {ITEM_TYPES} from '../../utilities/library/itemTypes';
import useDialogs from '../useDialogs';

/** Returns `showAddLinkMenu()`: pick existing items, or create one linked to `linkTarget`. */
const useAddLinkMenu = (linkTarget, onPickExisting) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showActionSheet} = useDialogs();

  return () =>
    showActionSheet({
      title: t('library.links.add'),
      actions: [
        {
          label: t('library.links.pickExisting'),
          icon: recordIcons.libraryItems,
          onPress: onPickExisting,
        },
        ...ITEM_TYPES.map(type => ({
          label: t(`home.new.${type}`),
          icon: recordIcons[type],
          onPress: () =>
            navigation.push('LibraryItemEditor', {type, linkTarget}),
        })),
      ],
    });
};

export default useAddLinkMenu;
