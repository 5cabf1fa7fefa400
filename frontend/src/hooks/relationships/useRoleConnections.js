import sortBy from 'lodash/sortBy';
import {useMemo} from 'react';
import {buildRoleConnections} from '../../utilities/relationships/connections';
import resolveConnections from '../../utilities/relationships/resolveConnections';
import sortByRecordTitle from '../../utilities/sortByRecordTitle';
import useRecordMap from '../useRecordMap';
import useRecordsByField from '../useRecordsByField';

/** Returns the resolved connections of a role: to roles, then to NPCs, by name. */
const useRoleConnections = roleId => {
  const outgoing = useRecordsByField('relationships', 'sourceRoleId', roleId);
  const incoming = useRecordsByField('relationships', 'targetRoleId', roleId);
  const roles = useRecordMap('roles');
  const libraryItems = useRecordMap('libraryItems');

  return useMemo(() => {
    const connections = buildRoleConnections(roleId, [
      ...outgoing,
      ...incoming,
    ]);
    const sortedConnections = sortByRecordTitle(
      resolveConnections(connections, {roles, libraryItems}),
      ({target}) => target,
    );
    return sortBy(sortedConnections, 'isNpc');
  }, [roleId, outgoing, incoming, roles, libraryItems]);
};

export default useRoleConnections;
