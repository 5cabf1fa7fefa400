import countBy from 'lodash/countBy';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import useAddPlotParts from '../../hooks/plots/useAddPlotParts';
import useRolesOutsidePlot from '../../hooks/plots/useRolesOutsidePlot';
import useIsOffline from '../../hooks/useIsOffline';
import useRecordsByField from '../../hooks/useRecordsByField';
import useSheetState from '../../hooks/useSheetState';
import layout from '../../styles/base/layout';
import {
  getRoleFactionIds,
  isFactionMember,
} from '../../utilities/factionMembership';
import Button from '../common/Button';
import BottomBar from '../common/screen/BottomBar';
import RecordPickerSheet from '../common/sheets/RecordPickerSheet';
import PlotRolePickerSheet from './PlotRolePickerSheet';

/** The buttons and pickers that add several roles or whole factions to `plot`. */
const AddToPlotBar = ({plot}) => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const rolePicker = useSheetState();
  const factionPicker = useSheetState();
  const {addPlotParts, isAdding} = useAddPlotParts();
  const factions = useRecordsByField('factions', 'scenarioId', plot.scenarioId);
  const availableRoles = useRolesOutsidePlot(plot);
  const roleCounts = useMemo(
    () => countBy(availableRoles.flatMap(getRoleFactionIds)),
    [availableRoles],
  );

  const addRoles = roleIds =>
    addPlotParts(roleIds.map(roleId => ({plotId: plot.id, roleId})));
  const addFactions = factionIds =>
    addRoles(
      availableRoles
        .filter(role =>
          factionIds.some(factionId => isFactionMember(role, factionId)),
        )
        .map(role => role.id),
    );

  return (
    <>
      <BottomBar>
        <Button
          variant="secondary"
          icon="plus"
          label={t('plots.addFaction.button')}
          aria-label={t('plots.addFaction.title')}
          isDisabled={isOffline || isAdding}
          onPress={factionPicker.openSheet}
          style={layout.grow}
        />
        <Button
          icon="plus"
          label={t('plots.addRoles.button')}
          aria-label={t('plots.addRoles.title')}
          isLoading={isAdding}
          isDisabled={isOffline}
          onPress={rolePicker.openSheet}
          style={layout.grow}
        />
      </BottomBar>
      <PlotRolePickerSheet
        {...rolePicker.sheetProps}
        plot={plot}
        title={t('plots.addRoles.title')}
        allowMultiple
        onPick={addRoles}
      />
      <RecordPickerSheet
        {...factionPicker.sheetProps}
        title={t('plots.addFaction.title')}
        entityType="factions"
        records={factions.filter(faction => faction.id in roleCounts)}
        getSubtitle={faction =>
          t('plots.addFaction.roleCount', {count: roleCounts[faction.id]})
        }
        emptyMessage={t('plots.picker.noFactions')}
        allowMultiple
        onPick={addFactions}
      />
    </>
  );
};

export default AddToPlotBar;
