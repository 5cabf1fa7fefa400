import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import RNFS from 'react-native-fs';
import {createDeviceFile, createTemporaryPath} from './temporaryFiles';

const UNKNOWN_MIME_TYPE = 'application/octet-stream';

// Many Android document providers report .md and .json files as an unknown type.
const TEXT_TYPES = Platform.select({
  android: ['text/*', UNKNOWN_MIME_TYPE],
  ios: ['public.text'],
});

const TYPES_BY_FILE_KIND = {
  json: [types.json, ...TEXT_TYPES],
  spreadsheet: [types.xlsx, types.xls, ...TEXT_TYPES],
  markdown: [types.zip, ...TEXT_TYPES],
};

/** Copies a picked document to the temporary directory: access to its own URI can expire. */
const copyPickedDocument = async ({uri, name, type}) => {
  const fileName = name ?? 'document';
  const [localCopy] = await keepLocalCopy({
    files: [{uri, fileName: 'document'}],
    destination: 'cachesDirectory',
  });
  if (localCopy.status === 'error') {
    throw new Error(`Cannot copy ${uri}: ${localCopy.copyError}`);
  }
  const path = await createTemporaryPath(fileName);
  await RNFS.moveFile(decodeURI(localCopy.localUri), path);
  return createDeviceFile({
    path,
    name: fileName,
    mimeType: type ?? UNKNOWN_MIME_TYPE,
  });
};

const pickFiles = async ({fileKind, allowMultiple = false}) => {
  try {
    const documents = await pick({
      type: TYPES_BY_FILE_KIND[fileKind],
      allowMultiSelection: allowMultiple,
    });
    return await Promise.all(documents.map(copyPickedDocument));
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return [];
    }
    throw error;
  }
};

export default pickFiles;
