import {useTranslation} from 'react-i18next';
import useDialogs from '../../hooks/useDialogs';
import {SORT_ORDERS} from '../../utilities/sortRecords';
import LinkButton from './LinkButton';

/** Shows the current one of the SORT_ORDERS and offers the others. */
const SortButton = ({sortOrder, onChange}) => {
  const {t} = useTranslation();
  const {showActionSheet} = useDialogs();
  const title = t('common.sortOrder.label');
  const label = t(`common.sortOrder.${sortOrder}`);
  const actions = SORT_ORDERS.map(option => ({
    label: t(`common.sortOrder.${option}`),
    isSelected: option === sortOrder,
    onPress: () => onChange(option),
  }));
  return (
    <LinkButton
      label={label}
      accessibilityLabel={`${title}: ${label}`}
      trailingIcon="chevron-down"
      onPress={() => showActionSheet({title, actions})}
    />
  );
};

export default SortButton;
