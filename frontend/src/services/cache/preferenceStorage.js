import {readEntries, writeValue} from './deviceStorage';

const KEY_PREFIX = 'preference:';

/** Resolves to `{[key]: value}`. An unreadable value is null. */
export const loadPreferences = async () => {
  const entries = await readEntries(KEY_PREFIX);
  return Object.fromEntries(
    entries.map(([key, value]) => [key.slice(KEY_PREFIX.length), value]),
  );
};

export const savePreference = (key, value) =>
  writeValue(KEY_PREFIX + key, value);
