/**
 * Adds the records `source` and `target`, and `targetType`, to each connection.
 * A connection whose records have not been synced yet is omitted.
 */
const resolveConnections = (connections, recordMaps) =>
  connections
    .map(connection => {
      const targetType = connection.isNpc ? 'libraryItems' : 'roles';
      return {
        ...connection,
        source: recordMaps.roles[connection.sourceId],
        target: recordMaps[targetType][connection.targetId],
        targetType,
      };
    })
    .filter(({source, target}) => source && target);

export default resolveConnections;
