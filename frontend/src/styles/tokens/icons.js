/** FontAwesome icon names by entity type and by library item type. */
export const recordIcons = {
  campaigns: 'book-open',
  adventures: 'dungeon',
  scenarios: 'masks-theater',
  factions: 'shield-halved',
  roles: 'user',
  libraryItems: 'box-archive',
  relationships: 'people-arrows',
  plots: 'diagram-project',
  plotParts: 'puzzle-piece',
  scheduleEntries: 'clock',
  links: 'link',
  npc: 'user',
  location: 'location-dot',
  readAloud: 'quote-left',
  handout: 'scroll',
};
