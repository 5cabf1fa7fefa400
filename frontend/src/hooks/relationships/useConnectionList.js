import uniq from 'lodash/uniq';
import {useMemo} from 'react';
import filterByTitle from '../../utilities/filterByTitle';
import {buildConnections} from '../../utilities/relationships/connections';
import resolveConnections from '../../utilities/relationships/resolveConnections';
import sortByRecordTitle from '../../utilities/sortByRecordTitle';
import useRecordMaps from '../useRecordMaps';

const hasEndpointIn = records => {
  const recordSet = new Set(records);
  return ({source, target}) => recordSet.has(source) || recordSet.has(target);
};

/**
 * Returns the resolved connections that involve one of `roles` and a name that
 * matches `query`, sorted by the name of their source.
 */
const useConnectionList = (roles, relationships, query) => {
  const recordMaps = useRecordMaps();

  const connections = useMemo(() => {
    const unsortedConnections = resolveConnections(
      buildConnections(relationships),
      recordMaps,
    ).filter(hasEndpointIn(roles));
    return sortByRecordTitle(unsortedConnections, ({source}) => source);
  }, [roles, relationships, recordMaps]);

  return useMemo(() => {
    const endpoints = uniq(
      connections.flatMap(({source, target}) => [source, target]),
    );
    return connections.filter(hasEndpointIn(filterByTitle(endpoints, query)));
  }, [connections, query]);
};

export default useConnectionList;
