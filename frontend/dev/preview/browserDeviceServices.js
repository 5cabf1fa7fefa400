import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import noop from 'lodash/noop';
import {version} from '../../package.json';

const EXTENSIONS_BY_FILE_KIND = {
  json: '.json',
  spreadsheet: '.xlsx,.csv,.tsv,.txt',
  markdown: '.md,.txt,.zip',
};

const backupStorage = createAsyncStorage('preview-backup-files');

const toDeviceFile = file => ({
  name: file.name,
  size: file.size,
  formDataPart: file,
  readText: () => file.text(),
});

const downloadFile = async ({fileName, mimeType, content}) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], {type: mimeType}));
  link.download = fileName;
  link.click();
};

const pickFiles = ({fileKind, allowMultiple = false}) =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = EXTENSIONS_BY_FILE_KIND[fileKind];
    input.multiple = allowMultiple;
    input.onchange = () => resolve([...input.files].map(toDeviceFile));
    input.oncancel = () => resolve([]);
    input.click();
  });

const copyText = text => navigator.clipboard.writeText(text);

/**
 * A shared file is downloaded, and shared text is copied to the clipboard.
 *
 * @type {import('../../src/services/device/nativeDeviceServices').DeviceServices}
 */
const browserDeviceServices = {
  getAppVersion: () => version,
  shareFile: downloadFile,
  shareText: copyText,
  copyText,
  pickFiles,
  createTextFile: async ({name, mimeType, text}) =>
    toDeviceFile(new File([text], name, {type: mimeType})),
  backupFiles: {
    write: (name, text) => backupStorage.setItem(name, text),
    list: () => backupStorage.getAllKeys(),
    read: name => backupStorage.getItem(name),
    remove: name => backupStorage.removeItem(name),
  },
  deleteTemporaryFiles: () => Promise.resolve(),
  activateKeepAwake: noop,
  deactivateKeepAwake: noop,
};

export default browserDeviceServices;
