import pick from 'lodash/pick';
import {useTranslation} from 'react-i18next';
import {recordIcons} from '../../styles/tokens/icons';
import {ITEM_TYPES} from '../../utilities/library/itemTypes';
import ChoiceChip from './ChoiceChip';

const SCENARIO_TYPE_ICONS = {
  role: recordIcons.roles,
  relationship: recordIcons.relationships,
  plot: recordIcons.plots,
};
const LIBRARY_TYPE_ICONS = pick(recordIcons, ITEM_TYPES);

/** Chooses what the rows of a spreadsheet become. */
const ImportTypeChip = ({request, onChange}) => {
  const {t} = useTranslation();
  const {entityType, scenarioId} = request;
  const iconsByType = {
    ...(scenarioId && SCENARIO_TYPE_ICONS),
    ...LIBRARY_TYPE_ICONS,
  };

  return (
    <ChoiceChip
      title={t('imports.importAs')}
      options={Object.entries(iconsByType).map(([value, icon]) => ({
        value,
        icon,
        label: t(`imports.types.${value}`),
      }))}
      value={entityType}
      onChange={value => onChange({entityType: value, columnMapping: null})}
    />
  );
};

export default ImportTypeChip;
