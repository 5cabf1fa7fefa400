import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import chunk from 'lodash/chunk';

// Small enough that parsing or serializing one batch does not block input.
const BATCH_SIZE = 200;

export const storage = createAsyncStorage('plotlantern');

const parseValue = text => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

/** Resolves to null when the value is missing or is not valid JSON. */
export const readValue = async key => parseValue(await storage.getItem(key));

export const writeValue = (key, value) =>
  storage.setItem(key, JSON.stringify(value));

export const listKeys = async prefix =>
  (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

/** Reads `[key, value]` for every key that starts with `prefix`. */
export const readEntries = async prefix => {
  const entries = [];
  for (const keys of chunk(await listKeys(prefix), BATCH_SIZE)) {
    // A batch that cannot be read yields null values, like invalid JSON.
    const texts = await storage.getMany(keys).catch(() => ({}));
    entries.push(...keys.map(key => [key, parseValue(texts[key])]));
  }
  return entries;
};

export const writeEntries = async entries => {
  for (const batch of chunk(entries, BATCH_SIZE)) {
    await storage.setMany(
      Object.fromEntries(
        batch.map(([key, value]) => [key, JSON.stringify(value)]),
      ),
    );
  }
};

export const removeKeys = async keys => {
  for (const batch of chunk(keys, BATCH_SIZE)) {
    await storage.removeMany(batch);
  }
};

export const clearDeviceStorage = () => storage.clear();
