export const buildRole = (id, values) => ({
  id,
  name: id,
  factionId: null,
  additionalFactionIds: [],
  playerName: '',
  brief: '',
  goals: '',
  secrets: '',
  playerText: '',
  organizerNotes: '',
  ...values,
});

export const buildRelationship = (sourceRoleId, targetRoleId, values) => ({
  id: `${sourceRoleId}-${targetRoleId}`,
  sourceRoleId,
  targetRoleId,
  targetNpcId: null,
  playerText: '',
  organizerNotes: '',
  ...values,
});

export const buildNpcRelationship = (sourceRoleId, targetNpcId, values) =>
  buildRelationship(sourceRoleId, targetNpcId, {
    targetRoleId: null,
    targetNpcId,
    ...values,
  });

export const buildPlotPart = (plotId, roleId, playerText = '') => ({
  id: `${plotId}-${roleId}`,
  plotId,
  roleId,
  playerText,
});
