import {isFactionMember} from '../../utilities/factionMembership';
import useRecordsByField from '../useRecordsByField';

/** Counts a scenario's roles, or the members of `factionId`. Null for other records. */
const usePrintedRoleCount = (entityType, record, factionId) => {
  const roles = useRecordsByField('roles', 'scenarioId', record.id);
  if (entityType !== 'scenarios') {
    return null;
  }
  return roles.filter(role => !factionId || isFactionMember(role, factionId))
    .length;
};

export default usePrintedRoleCount;
