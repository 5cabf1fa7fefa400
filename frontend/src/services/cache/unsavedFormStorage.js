import {readEntries, readValue, removeKeys, writeValue} from './deviceStorage';

const KEY_PREFIX = 'unsavedForm:';
const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/**
 * @typedef {object} UnsavedForm
 * @property {object} changes The edited values, by field name.
 * @property {object} [loadedRecord] The record that the edit started from.
 * @property {string} [newRecordId] The id with which a save creates the record.
 */

/** @returns {Promise<UnsavedForm | null>} */
export const loadUnsavedForm = formKey => readValue(KEY_PREFIX + formKey);

/**
 * @param {string} formKey
 * @param {UnsavedForm} unsavedForm
 */
export const saveUnsavedForm = (formKey, unsavedForm) =>
  writeValue(KEY_PREFIX + formKey, unsavedForm);

export const removeUnsavedForm = formKey => removeKeys([KEY_PREFIX + formKey]);

/** Replaces each id in the unsaved forms, and in their keys, with `mapId(id)`. */
export const remapUnsavedFormIds = async mapId => {
  for (const entry of await readEntries(KEY_PREFIX)) {
    const [newKey, unsavedForm] = JSON.parse(
      JSON.stringify(entry).replace(UUID_PATTERN, id => mapId(id)),
    );
    const [oldKey] = entry;
    if (newKey !== oldKey) {
      await writeValue(newKey, unsavedForm);
      await removeKeys([oldKey]);
    }
  }
};
