import httpClient from './httpClient';

const SYNC_PAGE_TIMEOUT_MS = 30_000;

/**
 * @param {string | null} cursor Null requests everything from the beginning.
 * @returns {Promise<import('./apiSchema').SyncPage>}
 */
export const fetchSyncPage = async cursor => {
  const {data} = await httpClient.get('/sync', {
    params: {cursor},
    timeout: SYNC_PAGE_TIMEOUT_MS,
  });
  return data;
};
