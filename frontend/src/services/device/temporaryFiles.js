import RNFS from 'react-native-fs';
import createId from '../../utilities/createId';
import {readTextFile, toFileUri, writeFile} from './fileContent';

// On Android, react-native-share can only expose files in the caches directory.
const TEMPORARY_DIRECTORY = `${RNFS.CachesDirectoryPath}/temporary`;

// Reserved in a file name or in a file URI. File names can derive from record titles.
const RESERVED_CHARACTERS = /[\\/:*?"<>|#%\p{Cc}]/gu;
const MAX_FILE_NAME_BYTES = 255;

/** Replaces reserved characters, and shortens a long name before its extension. */
const sanitizeFileName = fileName => {
  const [, stem, extension = ''] = fileName
    .replace(RESERVED_CHARACTERS, '_')
    .match(/^(.*?)(\.\w{1,8})?$/s);
  const codePoints = [...stem];
  const buildName = () => codePoints.join('') + extension;
  while (new TextEncoder().encode(buildName()).length > MAX_FILE_NAME_BYTES) {
    codePoints.pop();
  }
  return buildName();
};

/** Returns a path for `fileName` in a new directory, so that equal names cannot collide. */
export const createTemporaryPath = async fileName => {
  const directory = `${TEMPORARY_DIRECTORY}/${createId()}`;
  await RNFS.mkdir(directory);
  return `${directory}/${sanitizeFileName(fileName)}`;
};

/**
 * @param {string} fileName
 * @param {string | ArrayBuffer} content
 * @returns {Promise<string>} The path of the new file.
 */
export const writeTemporaryFile = async (fileName, content) => {
  const path = await createTemporaryPath(fileName);
  await writeFile(path, content);
  return path;
};

/** @returns {Promise<import('./nativeDeviceServices').DeviceFile>} */
export const createDeviceFile = async ({path, name, mimeType}) => {
  const {size} = await RNFS.stat(path);
  return {
    name,
    size,
    formDataPart: {uri: toFileUri(path), name, type: mimeType},
    readText: () => readTextFile(path),
  };
};

export const createTextFile = async ({name, mimeType, text}) => {
  const path = await writeTemporaryFile(name, text);
  return createDeviceFile({path, name, mimeType});
};

export const deleteTemporaryFiles = async () => {
  if (await RNFS.exists(TEMPORARY_DIRECTORY)) {
    await RNFS.unlink(TEMPORARY_DIRECTORY);
  }
};
