import kebabCase from 'lodash/kebabCase';
import httpClient, {FILE_TRANSFER_TIMEOUT_MS} from './httpClient';

/**
 * @param {object} request
 * @param {'scenarios' | 'adventures' | 'libraryItems'} request.entityType
 * @param {string} request.id
 * @param {import('./apiSchema').paths['/scenarios/{id}/pdf']['get']['parameters']['query']} request.query
 * @param {AbortSignal} signal
 * @returns {Promise<ArrayBuffer>}
 */
export const fetchPdf = async ({entityType, id, query}, signal) => {
  const {data} = await httpClient.get(`/${kebabCase(entityType)}/${id}/pdf`, {
    params: query,
    // Repeats the name of a list parameter, without brackets.
    paramsSerializer: {indexes: null},
    responseType: 'arraybuffer',
    timeout: FILE_TRANSFER_TIMEOUT_MS,
    signal,
  });
  return data;
};
