import {readValue, removeKeys, writeValue} from './deviceStorage';

const KEY_PREFIX = 'unsavedForm:';

/**
 * @typedef {object} UnsavedForm
 * @property {object} changes The edited values, by field name.
 * @property {object} [loadedRecord] The record that the edit started from.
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
