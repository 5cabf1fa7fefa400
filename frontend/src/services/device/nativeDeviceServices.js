import Clipboard from '@react-native-clipboard/clipboard';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {getVersion} from 'react-native-device-info';
import backupFiles from './backupFiles';
import pickFiles from './pickFiles';
import {shareFile, shareText} from './shareSheet';
import {createTextFile, deleteTemporaryFiles} from './temporaryFiles';

/**
 * @typedef {object} DeviceFile
 * @property {string} name
 * @property {number} size In bytes.
 * @property {unknown} formDataPart The value for `FormData.append` that uploads the file.
 * @property {() => Promise<string>} readText
 */

/**
 * @typedef {object} BackupFiles
 * @property {(name: string, text: string) => Promise<void>} write
 * @property {() => Promise<string[]>} list Resolves to the file names, in no particular order.
 * @property {(name: string) => Promise<string>} read
 * @property {(name: string) => Promise<void>} remove
 */

/**
 * What the app needs from native code. The entry point passes an implementation to `App`.
 *
 * @typedef {object} DeviceServices
 * @property {() => string} getAppVersion
 * @property {(file: {fileName: string, mimeType: string, content: string | ArrayBuffer}) => Promise<void>} shareFile
 *   Also resolves when the user dismisses the share sheet.
 * @property {(text: string) => Promise<void>} shareText
 * @property {(text: string) => Promise<void>} copyText
 * @property {(options: {fileKind: 'json' | 'spreadsheet' | 'markdown', allowMultiple?: boolean}) => Promise<DeviceFile[]>} pickFiles
 *   Resolves to an empty list when the user cancels.
 * @property {(file: {name: string, mimeType: string, text: string}) => Promise<DeviceFile>} createTextFile
 * @property {BackupFiles} backupFiles
 * @property {() => Promise<void>} deleteTemporaryFiles Deletes every shared, picked or created file.
 * @property {() => void} activateKeepAwake
 * @property {() => void} deactivateKeepAwake
 */

/** @type {DeviceServices} */
const nativeDeviceServices = {
  getAppVersion: getVersion,
  shareFile,
  shareText,
  copyText: async text => Clipboard.setString(text),
  pickFiles,
  createTextFile,
  backupFiles,
  deleteTemporaryFiles,
  activateKeepAwake,
  deactivateKeepAwake,
};

export default nativeDeviceServices;
