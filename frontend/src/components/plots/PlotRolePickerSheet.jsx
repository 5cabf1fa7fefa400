import compact from 'lodash/compact';
import countBy from 'lodash/countBy';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import useRolesOutsidePlot from '../../hooks/plots/useRolesOutsidePlot';
import useRecordList from '../../hooks/useRecordList';
import useRecordMap from '../../hooks/useRecordMap';
import RecordPickerSheet from '../common/sheets/RecordPickerSheet';

/** Picks among the roles outside `plot`, and shows how many plots each is in. */
const PlotRolePickerSheet = ({plot, ...pickerProps}) => {
  const {t} = useTranslation();
  const roles = useRolesOutsidePlot(plot);
  const factionsById = useRecordMap('factions');
  const plotParts = useRecordList('plotParts');
  const plotCounts = useMemo(() => countBy(plotParts, 'roleId'), [plotParts]);

  const getSubtitle = role =>
    compact([
      factionsById[role.factionId]?.name,
      t('plots.count', {count: plotCounts[role.id] ?? 0}),
    ]).join(' · ');

  return (
    <RecordPickerSheet
      entityType="roles"
      records={roles}
      getSubtitle={getSubtitle}
      emptyMessage={t('plots.picker.noRoles')}
      {...pickerProps}
    />
  );
};

export default PlotRolePickerSheet;
