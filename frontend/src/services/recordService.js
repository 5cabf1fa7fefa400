import kebabCase from 'lodash/kebabCase';
import httpClient from './httpClient';

/**
 * @typedef {import('./apiSchema').Campaign
 *   | import('./apiSchema').Adventure
 *   | import('./apiSchema').Scenario
 *   | import('./apiSchema').Faction
 *   | import('./apiSchema').Role
 *   | import('./apiSchema').LibraryItem
 *   | import('./apiSchema').Link
 *   | import('./apiSchema').Relationship
 *   | import('./apiSchema').Plot
 *   | import('./apiSchema').PlotPart
 *   | import('./apiSchema').ScheduleEntry} ApiRecord
 */

const getCollectionPath = entityType => `/${kebabCase(entityType)}`;

const getRecordPath = (entityType, id) =>
  `${getCollectionPath(entityType)}/${id}`;

/**
 * @param {string} entityType
 * @param {string} id
 * @returns {Promise<ApiRecord>}
 */
export const fetchRecord = async (entityType, id) => {
  const {data} = await httpClient.get(getRecordPath(entityType, id));
  return data;
};

/**
 * @param {string} entityType
 * @param {Partial<ApiRecord>} record
 * @returns {Promise<ApiRecord>}
 */
export const postRecord = async (entityType, record) => {
  const {data} = await httpClient.post(getCollectionPath(entityType), record);
  return data;
};

/**
 * @param {string} entityType
 * @param {ApiRecord} record Carries the `updatedAt` that it is based on.
 * @returns {Promise<ApiRecord>}
 */
export const putRecord = async (entityType, record) => {
  const {data} = await httpClient.put(
    getRecordPath(entityType, record.id),
    record,
  );
  return data;
};

/**
 * @param {string} entityType
 * @param {string} id
 * @param {{deleteAdventures?: boolean}} [params]
 */
export const deleteRecord = async (entityType, id, params) => {
  await httpClient.delete(getRecordPath(entityType, id), {params});
};
