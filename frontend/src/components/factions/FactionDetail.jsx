import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useDeleteAction from '../../hooks/useDeleteAction';
import usePinAction from '../../hooks/usePinAction';
import useRecordsByField from '../../hooks/useRecordsByField';
import layout from '../../styles/base/layout';
import {isFactionMember} from '../../utilities/factionMembership';
import {sortByTitle} from '../../utilities/sortRecords';
import FloatingButton from '../common/FloatingButton';
import GroupedRow from '../common/GroupedRow';
import RowGroup from '../common/RowGroup';
import DetailActions from '../common/screen/DetailActions';
import DetailHeading from '../common/screen/DetailHeading';
import DetailScreen from '../common/screen/DetailScreen';
import ScreenList from '../common/screen/ScreenList';
import SectionHeader from '../common/SectionHeader';
import AddFirstRoleRow from '../roles/AddFirstRoleRow';
import RoleRow from '../roles/RoleRow';
import ProseCard from '../scenarios/ProseCard';
import ScenarioChip from '../scenarios/ScenarioChip';

const FactionDetail = ({faction}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id: factionId, scenarioId} = faction;
  const roles = useRecordsByField('roles', 'scenarioId', scenarioId);
  const members = useMemo(
    () => sortByTitle(roles.filter(role => isFactionMember(role, factionId))),
    [roles, factionId],
  );
  const pinAction = usePinAction('factions', factionId);
  const deleteAction = useDeleteAction('factions', faction, {
    message: t('factions.deleteMessage'),
  });

  const header = (
    <View style={layout.listHeader}>
      <DetailHeading
        entityType="factions"
        record={faction}
        subtitle={
          faction.isSecret ? t('factions.secret') : t('roles.fields.factionId')
        }
      />
      <View style={layout.wrapRow}>
        <ScenarioChip scenarioId={scenarioId} />
      </View>
      <ProseCard
        label={t('factions.fields.playerText')}
        icon="eye"
        text={faction.playerText}
      />
      <ProseCard
        label={t('factions.fields.description')}
        icon="lock"
        text={faction.description}
      />
      <SectionHeader label={t('roles.count', {count: members.length})} />
    </View>
  );

  return (
    <DetailScreen
      title={faction.name}
      actions={
        <DetailActions
          onEdit={() =>
            navigation.push('FactionEditor', {scenarioId, factionId})
          }
          menuTitle={faction.name}
          menuActions={[pinAction, deleteAction]}
        />
      }>
      <ScreenList
        data={members}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <RowGroup>
            <AddFirstRoleRow faction={faction} />
          </RowGroup>
        }
        renderItem={({item: role, index}) => (
          <GroupedRow
            isFirst={index === 0}
            isLast={index === members.length - 1}>
            <RoleRow role={role} faction={faction} />
          </GroupedRow>
        )}
      />
      <FloatingButton
        label={t('roles.new')}
        onPress={() => navigation.push('RoleEditor', {scenarioId, factionId})}
      />
    </DetailScreen>
  );
};

export default FactionDetail;
