/** Creates one record of each type, from its required fields only. Resolves to them by sync key. */
const createRecordGraph = async api => {
  const records = {};
  const createRecord = async (entityType, values) => {
    records[entityType] = await api.createRecord(entityType, values);
    return records[entityType].id;
  };

  await createRecord('campaigns', {title: 'The Salt Road'});
  const targetId = await createRecord('adventures', {title: 'The Silent Bell'});
  const itemId = await createRecord('libraryItems', {
    type: 'npc',
    title: 'Marta',
  });
  await createRecord('links', {itemId, targetType: 'adventure', targetId});
  const scenarioId = await createRecord('scenarios', {title: 'Border Feud'});
  await createRecord('factions', {
    scenarioId,
    name: 'River Clan',
    colour: '#58A6D6',
  });
  const roleId = await createRecord('roles', {scenarioId, name: 'Edda'});
  await createRecord('relationships', {
    scenarioId,
    sourceRoleId: roleId,
    targetNpcId: itemId,
  });
  const plotId = await createRecord('plots', {
    scenarioId,
    title: 'The Stolen Seal',
  });
  await createRecord('plotParts', {plotId, roleId});
  await createRecord('scheduleEntries', {
    scenarioId,
    title: 'Opening feast',
    startOffsetMinutes: 0,
  });
  return records;
};

export default createRecordGraph;
