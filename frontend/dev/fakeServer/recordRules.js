const castArray = require('lodash/castArray');
const compact = require('lodash/compact');
const difference = require('lodash/difference');
const union = require('lodash/union');
const without = require('lodash/without');
const HttpError = require('./HttpError');
const {DELETE_RULES} = require('./recordTypes');

const getReferencedIds = (record, fieldName) =>
  compact(castArray(record[fieldName]));

const validateReferences = (table, entityType, values) => {
  for (const fieldName of Object.keys(DELETE_RULES[entityType])) {
    if (
      !getReferencedIds(values, fieldName).every(id => table.findRecord(id))
    ) {
      const message = `${fieldName} must reference a live record of the caller`;
      throw new HttpError('validation_error', message, {
        fieldErrors: {[fieldName]: [message]},
      });
    }
  }
};

/** Sets the adventure's campaign and kind, and updates each affected adventureOrder. */
const moveAdventure = (table, adventureId, campaignId) => {
  const kind = campaignId ? 'campaignPart' : 'oneshot';
  table.updateRecord(adventureId, {campaignId, kind});
  for (const campaign of table.listRecords('campaigns')) {
    const adventureOrder =
      campaign.id === campaignId
        ? union(campaign.adventureOrder, [adventureId])
        : without(campaign.adventureOrder, adventureId);
    if (adventureOrder.length !== campaign.adventureOrder.length) {
      table.updateRecord(campaign.id, {adventureOrder});
    }
  }
};

const applyAdventureOrder = (table, {id: campaignId, adventureOrder}) => {
  const linkedIds = table
    .listRecords('adventures')
    .filter(adventure => adventure.campaignId === campaignId)
    .map(adventure => adventure.id);
  difference(linkedIds, adventureOrder).forEach(id =>
    moveAdventure(table, id, null),
  );
  difference(adventureOrder, linkedIds).forEach(id =>
    moveAdventure(table, id, campaignId),
  );
};

/** Makes campaigns and adventures consistent after `record` was saved. */
const applyOrderingRule = (table, entityType, record) => {
  if (entityType === 'adventures') {
    moveAdventure(table, record.id, record.campaignId);
  } else if (entityType === 'campaigns') {
    applyAdventureOrder(table, record);
  }
};

const findReferrers = (table, id) =>
  Object.entries(DELETE_RULES).flatMap(([entityType, rules]) =>
    Object.entries(rules).flatMap(([fieldName, rule]) =>
      table
        .listRecords(entityType)
        .filter(record => getReferencedIds(record, fieldName).includes(id))
        .map(record => ({record, fieldName, rule})),
    ),
  );

const deleteWithDependants = (table, id) => {
  table.markDeleted(id);
  for (const {record, fieldName, rule} of findReferrers(table, id)) {
    if (rule === 'cascade') {
      deleteWithDependants(table, record.id);
    } else if (fieldName === 'campaignId') {
      moveAdventure(table, record.id, null);
    } else {
      const value = record[fieldName];
      table.updateRecord(record.id, {
        [fieldName]: Array.isArray(value) ? without(value, id) : null,
      });
    }
  }
};

module.exports = {applyOrderingRule, deleteWithDependants, validateReferences};
