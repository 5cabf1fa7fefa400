import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useRoleConnections from '../../hooks/relationships/useRoleConnections';
import useItemSheet from '../../hooks/useItemSheet';
import useRecordMaps from '../../hooks/useRecordMaps';
import layout from '../../styles/base/layout';
import collectScenarioRecords from '../../utilities/collectScenarioRecords';
import computeDropOutImpact from '../../utilities/dropOut/computeDropOutImpact';
import EmptyState from '../common/EmptyState';
import DetailHeading from '../common/screen/DetailHeading';
import ScreenSectionList from '../common/screen/ScreenSectionList';
import StatCard from '../common/StatCard';
import HandOverSheet from '../plots/HandOverSheet';
import ConnectionRow from '../relationships/ConnectionRow';
import ConnectionSheet from '../relationships/ConnectionSheet';
import AffectedPlotRow from './AffectedPlotRow';
import AffectedRoleRow from './AffectedRoleRow';

const DropOutImpact = ({role}) => {
  const {t} = useTranslation();
  const recordMaps = useRecordMaps();
  const connections = useRoleConnections(role.id);
  const handOverSheet = useItemSheet();
  const connectionSheet = useItemSheet();
  const {affectedPlots, affectedRoles} = useMemo(
    () =>
      computeDropOutImpact(
        role.id,
        collectScenarioRecords(recordMaps, role.scenarioId),
      ),
    [role, recordMaps],
  );

  const sections = [
    {
      id: 'plots',
      label: t('plots.title'),
      items: affectedPlots,
      renderItem: affectedPlot => (
        <AffectedPlotRow
          affectedPlot={affectedPlot}
          onHandOver={handOverSheet.openItem}
        />
      ),
    },
    {
      id: 'players',
      label: t('dropOut.playersToBrief'),
      items: affectedRoles,
      renderItem: affectedRole => <AffectedRoleRow {...affectedRole} />,
    },
    {
      id: 'relationships',
      label: t('relationships.title'),
      items: connections,
      renderItem: connection => (
        <ConnectionRow
          connection={connection}
          onPress={connectionSheet.openItem}
        />
      ),
    },
  ];

  return (
    <>
      <ScreenSectionList
        sections={sections}
        ListHeaderComponent={
          <View style={layout.listHeader}>
            <DetailHeading
              entityType="roles"
              record={role}
              subtitle={role.playerName || t('roles.filter.conditions.notCast')}
            />
            <View style={layout.wrapRow}>
              <StatCard value={affectedPlots.length} label={t('plots.title')} />
              <StatCard
                value={affectedRoles.length}
                label={t('dropOut.players')}
              />
              <StatCard
                value={connections.length}
                label={t('relationships.title')}
              />
            </View>
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="circle-check"
            title={t('dropOut.empty.title')}
            message={t('dropOut.empty.message', {name: role.name})}
          />
        }
      />
      {handOverSheet.item && (
        <HandOverSheet
          plot={handOverSheet.item.plot}
          plotPart={handOverSheet.item.plotPart}
          {...handOverSheet.sheetProps}
        />
      )}
      {connectionSheet.item && (
        <ConnectionSheet
          connection={connectionSheet.item}
          {...connectionSheet.sheetProps}
        />
      )}
    </>
  );
};

export default DropOutImpact;
