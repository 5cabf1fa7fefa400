import pick from 'lodash/pick';
import {useTranslation} from 'react-i18next';
import useDialogs from '../../hooks/useDialogs';
import {recordIcons} from '../../styles/tokens/icons';
import {ITEM_TYPES} from '../../utilities/library/itemTypes';
import Chip from '../common/Chip';

const SCENARIO_TYPE_ICONS = {
  role: recordIcons.roles,
  relationship: recordIcons.relationships,
  plot: recordIcons.plots,
};
const LIBRARY_TYPE_ICONS = pick(recordIcons, ITEM_TYPES);

/** Chooses what the rows of a spreadsheet become. */
const ImportTypeChip = ({request, onChange}) => {
  const {t} = useTranslation();
  const {showActionSheet} = useDialogs();
  const {entityType, scenarioId} = request;
  const iconsByType = {
    ...(scenarioId && SCENARIO_TYPE_ICONS),
    ...LIBRARY_TYPE_ICONS,
  };
  const title = t('imports.importAs');
  const label = t(`imports.types.${entityType}`);

  const actions = Object.entries(iconsByType).map(([type, icon]) => ({
    icon,
    label: t(`imports.types.${type}`),
    isSelected: type === entityType,
    onPress: () =>
      type !== entityType && onChange({entityType: type, columnMapping: null}),
  }));

  return (
    <Chip
      icon={iconsByType[entityType]}
      label={label}
      accessibilityLabel={`${title}: ${label}`}
      trailingIcon="chevron-down"
      onPress={() => showActionSheet({title, actions})}
    />
  );
};

export default ImportTypeChip;
