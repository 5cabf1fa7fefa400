import {useTranslation} from 'react-i18next';
import useFactions from '../../hooks/scenarios/useFactions';
import useOpenRecord from '../../hooks/useOpenRecord';
import {isFactionMember} from '../../utilities/factionMembership';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';
import DetailHeading from '../common/screen/DetailHeading';
import ScenarioChip from '../scenarios/ScenarioChip';

/** A role's name and player, with links to its scenario and factions. */
const RoleHeading = ({role}) => {
  const {t} = useTranslation();
  const openRecord = useOpenRecord();
  const factions = useFactions(role.scenarioId).filter(({id}) =>
    isFactionMember(role, id),
  );
  const mainFaction = factions.find(({id}) => id === role.factionId);
  const factionLabel = mainFaction?.name ?? t('factions.unassigned');
  const playerLabel = role.playerName
    ? t('roles.playedBy', {playerName: role.playerName})
    : t('roles.filter.conditions.notCast');

  return (
    <>
      <DetailHeading
        entityType="roles"
        record={role}
        subtitle={`${factionLabel} · ${playerLabel}`}
        dotColor={mainFaction?.colour}
      />
      <ChipRow>
        <ScenarioChip scenarioId={role.scenarioId} />
        {factions.map(faction => (
          <Chip
            key={faction.id}
            label={faction.name}
            dotColor={faction.colour}
            trailingIcon={faction.isSecret && 'eye-slash'}
            onPress={() => openRecord('factions', faction)}
          />
        ))}
      </ChipRow>
    </>
  );
};

export default RoleHeading;
