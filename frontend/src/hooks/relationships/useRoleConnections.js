import sortBy from 'lodash/sortBy';
import {useMemo} from 'react';
import getRecordTitle from '../../utilities/getRecordTitle';
import {buildRoleConnections} from '../../utilities/relationships/connections';
import resolveConnections from '../../utilities/relationships/resolveConnections';
import normalizeSearchText from '../../utilities/search/normalizeSearchText';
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
    return sortBy(resolveConnections(connections, {roles, libraryItems}), [
      'isNpc',
      ({target}) => normalizeSearchText(getRecordTitle(target)),
    ]);
  }, [roleId, outgoing, incoming, roles, libraryItems]);
};

export default useRoleConnections;
