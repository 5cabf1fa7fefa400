/** Returns the ids of the main faction and the additional factions of `role`. */
export const getRoleFactionIds = role =>
  role.factionId
    ? [role.factionId, ...role.additionalFactionIds]
    : role.additionalFactionIds;

export const isFactionMember = (role, factionId) =>
  role.factionId === factionId || role.additionalFactionIds.includes(factionId);
