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
 * @param {(fraction: number) => void} [onProgress] Reports the upload.
 * @returns {Promise<import('./apiSchema').ImportResult>}
 */
export const postImport = async (exportDocument, onProgress) => {
  const {data} = await httpClient.post('/import', exportDocument, {
    onUploadProgress: ({progress = 0}) => onProgress?.(progress),
    timeout: FILE_TRANSFER_TIMEOUT_MS,
  });
  return data;
};
