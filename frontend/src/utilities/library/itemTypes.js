export const ITEM_TYPES = ['npc', 'location', 'readAloud', 'handout'];

/** The entity type of each `targetType` of a link. */
export const TARGET_ENTITY_TYPES = {
  adventure: 'adventures',
  scenario: 'scenarios',
};
