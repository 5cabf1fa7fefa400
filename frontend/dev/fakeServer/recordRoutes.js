const {randomUUID} = require('node:crypto');
const filter = require('lodash/filter');
const kebabCase = require('lodash/kebabCase');
const HttpError = require('./HttpError');
const {
  applyOrderingRule,
  deleteWithDependants,
  validateReferences,
} = require('./recordRules');
const {ENTITY_TYPES, RECORD_SCHEMAS} = require('./recordTypes');
const validateBody = require('./validateBody');

const getRecord = (table, id) => {
  const record = table.findRecord(id);
  if (!record) {
    throw new HttpError('not_found', `No record has id ${id}`);
  }
  return record;
};

const validateRecord = (table, entityType, body) => {
  const values = validateBody(RECORD_SCHEMAS[entityType], body);
  validateReferences(table, entityType, values);
  return values;
};

const createRoutes = entityType => {
  const path = `/${kebabCase(entityType)}`;
  return {
    [`GET ${path}`]: ({query}, {table}) => ({
      status: 200,
      body: {results: filter(table.listRecords(entityType), query), next: null},
    }),

    [`GET ${path}/:id`]: ({id}, {table}) => ({
      status: 200,
      body: getRecord(table, id),
    }),

    [`POST ${path}`]: ({body}, {table}) => {
      const values = validateRecord(table, entityType, body);
      const id = body.id ?? randomUUID();
      const currentRecord = table.findRecord(id);
      if (currentRecord) {
        throw new HttpError('conflict', `id ${id} exists`, {currentRecord});
      }
      const now = new Date().toISOString();
      table.putRecord(entityType, {
        id,
        ...values,
        createdAt: now,
        updatedAt: now,
      });
      applyOrderingRule(table, entityType, getRecord(table, id));
      return {status: 201, body: getRecord(table, id)};
    },

    [`PUT ${path}/:id`]: ({id, body}, {table}) => {
      const currentRecord = getRecord(table, id);
      if (Date.parse(currentRecord.updatedAt) > Date.parse(body.updatedAt)) {
        throw new HttpError(
          'conflict',
          `updatedAt ${body.updatedAt} is stale`,
          {currentRecord},
        );
      }
      const values = {...currentRecord, ...body};
      table.updateRecord(id, validateRecord(table, entityType, values));
      applyOrderingRule(table, entityType, getRecord(table, id));
      return {status: 200, body: getRecord(table, id)};
    },

    [`DELETE ${path}/:id`]: ({id, query}, {table}) => {
      const {adventureOrder = []} = getRecord(table, id);
      const adventureIds =
        query.deleteAdventures === 'true' ? adventureOrder : [];
      [...adventureIds, id].forEach(deletedId =>
        deleteWithDependants(table, deletedId),
      );
      return {status: 204};
    },
  };
};

module.exports = Object.assign({}, ...ENTITY_TYPES.map(createRoutes));
