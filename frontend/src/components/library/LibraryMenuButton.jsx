import {useTranslation} from 'react-i18next';
import useImportActions from '../../hooks/library/useImportActions';
import useDialogs from '../../hooks/useDialogs';
import {SORT_ORDERS} from '../../utilities/sortRecords';
import IconButton from '../common/IconButton';

const SORT_ICONS = {
  lastEdited: 'pen',
  title: 'arrow-down-a-z',
  newest: 'clock',
};

/** Opens the sort orders and the ways to import items of `type`. */
const LibraryMenuButton = ({type, sortOrder, onSortOrderChange}) => {
  const {t} = useTranslation();
  const {showActionSheet} = useDialogs();
  const importActions = useImportActions(type);
  const title = t('library.menu');

  const sortActions = SORT_ORDERS.map(option => ({
    label: t(`common.sortOrder.${option}`),
    icon: SORT_ICONS[option],
    isSelected: option === sortOrder,
    onPress: () => onSortOrderChange(option),
  }));

  return (
    <IconButton
      icon="ellipsis"
      label={title}
      onPress={() =>
        showActionSheet({title, actions: [...sortActions, ...importActions]})
      }
    />
  );
};

export default LibraryMenuButton;
