/**
 * The 'utf8' encoding of react-native-fs converts in JavaScript, one character
 * at a time, which blocks input for seconds on a large export. These avoid it.
 */
import {fromByteArray} from 'base64-js';
import RNFS from 'react-native-fs';

const CHUNK_BYTE_COUNT = 96 * 1024;

export const toFileUri = path => `file://${encodeURI(path)}`;

export const readTextFile = async path => {
  const response = await fetch(toFileUri(path));
  return response.text();
};

/**
 * @param {string} path
 * @param {string | ArrayBuffer} content
 */
export const writeFile = async (path, content) => {
  const bytes =
    typeof content === 'string'
      ? new TextEncoder().encode(content)
      : new Uint8Array(content);
  await RNFS.writeFile(path, '');
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const chunk = bytes.subarray(offset, offset + CHUNK_BYTE_COUNT);
    await RNFS.appendFile(path, fromByteArray(chunk), 'base64');
  }
};
