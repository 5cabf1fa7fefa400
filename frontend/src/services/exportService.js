import ApiError from './ApiError';
import httpClient, {FILE_TRANSFER_TIMEOUT_MS} from './httpClient';

/** @typedef {import('./apiSchema').ExportDocument} ExportDocument */

/** Resolves to the export's JSON text: parsing a large one would block input. */
export const fetchExportText = async () => {
  const {data, headers} = await httpClient.get('/export', {
    responseType: 'text',
    timeout: FILE_TRANSFER_TIMEOUT_MS,
  });
  const contentType = headers['content-type'];
  // A captive portal answers 200 with HTML.
  if (!contentType?.startsWith('application/json')) {
    throw new ApiError({
      code: 'network_error',
      message: `GET /export returned Content-Type ${contentType}`,
    });
  }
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
