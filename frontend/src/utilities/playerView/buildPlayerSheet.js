import sortBy from 'lodash/sortBy';
import {getRoleFactionIds} from '../factionMembership';
import hasText from '../hasText';

/** The role fields that a player gets only when the organizer selects them. */
export const OPTIONAL_FIELD_NAMES = ['brief', 'goals', 'secrets'];

const listWithPlayerText = records =>
  sortBy(
    records.filter(record => hasText(record.playerText)),
    ['createdAt', 'id'],
  );

// The members of a secret faction without player text may not know of it.
const isFactionKnown = faction =>
  !faction.isSecret || hasText(faction.playerText);

/**
 * Builds everything that the player of `role` may read. This is an allowlist:
 * each value is copied by name, and no record is passed through.
 *
 * @param {object} role
 * @param {{roles, factions, libraryItems, plotParts, relationships}} recordMaps Records by id.
 * @param {string[]} [includedFieldNames] A subset of OPTIONAL_FIELD_NAMES.
 */
const buildPlayerSheet = (role, recordMaps, includedFieldNames = []) => {
  const plotParts = Object.values(recordMaps.plotParts).filter(
    ({roleId}) => roleId === role.id,
  );
  const relationships = Object.values(recordMaps.relationships).filter(
    ({sourceRoleId}) => sourceRoleId === role.id,
  );
  const getTargetName = ({targetRoleId, targetNpcId}) =>
    targetRoleId
      ? recordMaps.roles[targetRoleId]?.name
      : recordMaps.libraryItems[targetNpcId]?.title;

  return {
    name: role.name,
    playerText: role.playerText,
    optionalFields: OPTIONAL_FIELD_NAMES.filter(
      fieldName =>
        includedFieldNames.includes(fieldName) && hasText(role[fieldName]),
    ).map(fieldName => ({fieldName, text: role[fieldName]})),
    factions: getRoleFactionIds(role)
      .map(factionId => recordMaps.factions[factionId])
      .filter(faction => faction && isFactionKnown(faction))
      .map(({id, name, playerText}) => ({id, name, playerText})),
    plotParts: listWithPlayerText(plotParts).map(({id, playerText}) => ({
      id,
      playerText,
    })),
    relationships: listWithPlayerText(relationships).map(relationship => ({
      id: relationship.id,
      name: getTargetName(relationship),
      playerText: relationship.playerText,
    })),
  };
};

export default buildPlayerSheet;
