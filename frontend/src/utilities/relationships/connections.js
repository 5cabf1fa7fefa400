import hasText from '../hasText';

/**
 * Both directions of a relationship, seen from the role `sourceId`. At least
 * one of `outgoing` and `incoming` is set; an NPC target has no `incoming`.
 *
 * @typedef {object} Connection
 * @property {string} sourceId
 * @property {string} targetId
 * @property {boolean} isNpc Whether `targetId` is a library item, not a role.
 * @property {object} [outgoing] The relationship from source to target.
 * @property {object} [incoming] The relationship from target to source.
 */

export const getTargetId = relationship =>
  relationship.targetRoleId ?? relationship.targetNpcId;

/**
 * Merges directed relationships into one connection per pair.
 *
 * @returns {Connection[]}
 */
export const buildConnections = relationships => {
  const connectionsByPair = new Map();
  for (const relationship of relationships) {
    const sourceId = relationship.sourceRoleId;
    const targetId = getTargetId(relationship);
    const existingConnection = connectionsByPair.get(`${targetId}:${sourceId}`);
    if (existingConnection) {
      existingConnection.incoming = relationship;
    } else {
      connectionsByPair.set(`${sourceId}:${targetId}`, {
        sourceId,
        targetId,
        isNpc: Boolean(relationship.targetNpcId),
        outgoing: relationship,
      });
    }
  }
  return [...connectionsByPair.values()];
};

/** Returns a connection between two roles as seen from its target. */
const reverseConnection = connection => ({
  sourceId: connection.targetId,
  targetId: connection.sourceId,
  isNpc: false,
  outgoing: connection.incoming,
  incoming: connection.outgoing,
});

/**
 * Returns the connections that involve `roleId`, each with it as the source.
 *
 * @returns {Connection[]}
 */
export const buildRoleConnections = (roleId, relationships) =>
  buildConnections(
    relationships.filter(
      ({sourceRoleId, targetRoleId}) =>
        sourceRoleId === roleId || targetRoleId === roleId,
    ),
  ).map(connection =>
    connection.sourceId === roleId ? connection : reverseConnection(connection),
  );

/** Returns whether neither player is told about the connection. */
export const isOrganizerOnly = ({outgoing, incoming}) =>
  !hasText(outgoing?.playerText) && !hasText(incoming?.playerText);

const getRelationshipText = relationship =>
  [relationship?.playerText, relationship?.organizerNotes].find(hasText) ?? '';

/** Returns the outgoing text of a connection, or else its incoming text. */
export const summarizeConnection = ({outgoing, incoming}) => {
  const outgoingText = getRelationshipText(outgoing);
  const text = outgoingText || getRelationshipText(incoming);
  return {text, isIncoming: text !== outgoingText};
};
