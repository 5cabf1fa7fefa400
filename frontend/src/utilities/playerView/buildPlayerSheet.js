import {getRoleFactionIds} from '../factionMembership';
import getRecordTitle from '../getRecordTitle';
import hasText from '../hasText';
import sortByRecordTitle from '../sortByRecordTitle';

/** The role fields that a player gets only when the organizer selects them. */
export const OPTIONAL_FIELD_NAMES = ['brief', 'goals', 'secrets'];

// The members of a secret faction without player text may not know of it.
const isFactionKnown = faction =>
  !faction.isSecret || hasText(faction.playerText);

/**
 * Builds everything that the player of `role` may read. This is an allowlist:
 * each value is copied by name, and no record is passed through.
 *
 * @param {object} role
 * @param {{roles, factions, libraryItems, plots, plotParts, relationships}} recordMaps Records by id.
 * @param {string[]} [includedFieldNames] A subset of OPTIONAL_FIELD_NAMES.
 */
const buildPlayerSheet = (role, recordMaps, includedFieldNames = []) => {
  const plotParts = Object.values(recordMaps.plotParts).filter(
    ({roleId, playerText}) => roleId === role.id && hasText(playerText),
  );
  const relationships = Object.values(recordMaps.relationships).filter(
    ({sourceRoleId, playerText}) =>
      sourceRoleId === role.id && hasText(playerText),
  );
  // A deleted plot or target leaves the store one sync before its dependants.
  const getPlot = ({plotId}) => recordMaps.plots[plotId];
  const getTarget = ({targetRoleId, targetNpcId}) =>
    recordMaps.roles[targetRoleId] ?? recordMaps.libraryItems[targetNpcId];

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
    plotParts: sortByRecordTitle(plotParts.filter(getPlot), getPlot).map(
      ({id, playerText}) => ({
        id,
        playerText,
      }),
    ),
    relationships: sortByRecordTitle(
      relationships.filter(getTarget),
      getTarget,
    ).map(relationship => ({
      id: relationship.id,
      name: getRecordTitle(getTarget(relationship)),
      playerText: relationship.playerText,
    })),
  };
};

export default buildPlayerSheet;
