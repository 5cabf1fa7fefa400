import isNil from 'lodash/isNil';
import omitBy from 'lodash/omitBy';
import sumBy from 'lodash/sumBy';
import ApiError from './ApiError';
import httpClient, {FILE_TRANSFER_TIMEOUT_MS} from './httpClient';

export const MAX_UPLOAD_MEGABYTES = 20;

const postFiles = async (path, {files, ...fields}, signal) => {
  // The server would refuse these too, but only after a slow upload.
  const byteCount = sumBy(files, 'size');
  if (byteCount > MAX_UPLOAD_MEGABYTES * 1024 * 1024) {
    throw new ApiError({
      code: 'payload_too_large',
      message: `files have ${byteCount} bytes; the limit is ${MAX_UPLOAD_MEGABYTES} MB`,
    });
  }
  const formData = new FormData();
  files.forEach(file => formData.append('file', file.formDataPart));
  Object.entries(omitBy(fields, isNil)).forEach(([name, value]) =>
    formData.append(
      name,
      typeof value === 'string' ? value : JSON.stringify(value),
    ),
  );
  const {data} = await httpClient.postForm(path, formData, {
    signal,
    timeout: FILE_TRANSFER_TIMEOUT_MS,
  });
  return data;
};

/**
 * @param request `{files, entityType, scenarioId?, sheetIndex?, columnMapping?, rowFilter?, dryRun?}`
 * @returns {Promise<import('./apiSchema').SpreadsheetReport>}
 */
export const postSpreadsheetImport = (request, signal) =>
  postFiles('/imports/spreadsheet', request, signal);

/**
 * @param request `{files, typeMapping?, replaceEdits?, dryRun?}`
 * @returns {Promise<import('./apiSchema').MarkdownReport>}
 */
export const postMarkdownImport = (request, signal) =>
  postFiles('/imports/markdown', request, signal);

/** @returns {Promise<ArrayBuffer>} */
export const fetchCastSpreadsheet = async scenarioId => {
  const {data} = await httpClient.get(`/scenarios/${scenarioId}/spreadsheet`, {
    responseType: 'arraybuffer',
    timeout: FILE_TRANSFER_TIMEOUT_MS,
  });
  return data;
};
