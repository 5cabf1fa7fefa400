import httpClient, {FILE_TRANSFER_TIMEOUT_MS} from './httpClient';

/**
 * @param {string[]} roleIds
 * @param {string | null} factionId Null moves the roles to Unassigned.
 */
export const moveRoles = async (roleIds, factionId) => {
  await httpClient.post('/roles/bulk-move', {roleIds, factionId});
};

/** @param {string[]} roleIds */
export const deleteRoles = async roleIds => {
  await httpClient.post('/roles/bulk-delete', {roleIds});
};

/**
 * @param {string} scenarioId
 * @param {{id: string, title: string}} copy
 * @returns {Promise<import('./apiSchema').Scenario>}
 */
export const duplicateScenario = async (scenarioId, copy) => {
  const {data} = await httpClient.post(
    `/scenarios/${scenarioId}/duplicate`,
    copy,
    {timeout: FILE_TRANSFER_TIMEOUT_MS},
  );
  return data;
};
