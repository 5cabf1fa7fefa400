const Joi = require('joi');

// The patterns count code points, as the API does. Joi's max() counts UTF-16 units.
const title = Joi.string()
  .trim()
  .pattern(/^.{1,120}$/su)
  .required();
const name = Joi.string()
  .trim()
  .pattern(/^.{1,80}$/su)
  .required();
const text = Joi.string().allow('').default('');
const flag = Joi.boolean().default(false);
const integer = Joi.number().integer().default(0);
const list = Joi.array().default([]);
const requiredId = Joi.string().required();
const optionalId = Joi.string().allow(null).default(null);
const createChoice = (...values) => Joi.valid(...values).required();

/** The writable fields of each record type, by sync key. */
const RECORD_SCHEMAS = {
  campaigns: Joi.object({title, description: text, adventureOrder: list}),
  adventures: Joi.object({
    campaignId: optionalId,
    title,
    summary: text,
    scenes: list,
    aiGenerated: flag,
  }),
  scenarios: Joi.object({
    title,
    premise: text,
    playerCount: integer.min(0).max(2000),
  }),
  factions: Joi.object({
    scenarioId: requiredId,
    name,
    colour: Joi.string().required(),
    description: text,
    sortIndex: integer,
    isSecret: flag,
    playerText: text,
  }),
  roles: Joi.object({
    scenarioId: requiredId,
    factionId: optionalId,
    additionalFactionIds: list,
    name,
    playerName: text,
    brief: text,
    goals: text,
    secrets: text,
    playerText: text,
    organizerNotes: text,
  }),
  libraryItems: Joi.object({
    type: createChoice('npc', 'location', 'readAloud', 'handout'),
    title,
    body: text,
    tags: list.max(20),
    aliases: list.max(20),
    aiGenerated: flag,
  }),
  links: Joi.object({
    itemId: requiredId,
    targetType: createChoice('adventure', 'scenario'),
    targetId: requiredId,
  }),
  relationships: Joi.object({
    scenarioId: requiredId,
    sourceRoleId: requiredId,
    targetRoleId: optionalId,
    targetNpcId: optionalId,
    playerText: text,
    organizerNotes: text,
  }),
  plots: Joi.object({scenarioId: requiredId, title, organizerNotes: text}),
  plotParts: Joi.object({
    plotId: requiredId,
    roleId: requiredId,
    playerText: text,
  }),
  scheduleEntries: Joi.object({
    scenarioId: requiredId,
    startOffsetMinutes: integer,
    title,
    organizerNotes: text,
    plotId: optionalId,
  }),
};

/** The fields that hold ids, and what deleting the referenced record does to the referrer. */
const DELETE_RULES = {
  campaigns: {adventureOrder: 'clear'},
  adventures: {campaignId: 'clear'},
  scenarios: {},
  factions: {scenarioId: 'cascade'},
  roles: {
    scenarioId: 'cascade',
    factionId: 'clear',
    additionalFactionIds: 'clear',
  },
  libraryItems: {},
  links: {itemId: 'cascade', targetId: 'cascade'},
  relationships: {
    scenarioId: 'cascade',
    sourceRoleId: 'cascade',
    targetRoleId: 'cascade',
    targetNpcId: 'cascade',
  },
  plots: {scenarioId: 'cascade'},
  plotParts: {plotId: 'cascade', roleId: 'cascade'},
  scheduleEntries: {scenarioId: 'cascade', plotId: 'clear'},
};

const ENTITY_TYPES = Object.keys(RECORD_SCHEMAS);

module.exports = {DELETE_RULES, ENTITY_TYPES, RECORD_SCHEMAS};
