import httpClient, {FILE_TRANSFER_TIMEOUT_MS} from './httpClient';

/** @typedef {import('./apiSchema').ExportDocument} ExportDocument */

/** @returns {Promise<ExportDocument>} */
export const fetchExportDocument = async () => {
  const {data} = await httpClient.get('/export', {
    timeout: FILE_TRANSFER_TIMEOUT_MS,
  });
  return data;
};

/**
 * @param {ExportDocument} exportDocument
 * @returns {Promise<import('./apiSchema').ImportResult>}
 */
export const postImport = async exportDocument => {
  const {data} = await httpClient.post('/import', exportDocument, {
    timeout: FILE_TRANSFER_TIMEOUT_MS,
  });
  return data;
};
