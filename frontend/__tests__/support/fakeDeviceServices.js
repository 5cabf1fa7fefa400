/** Builds a file for `deviceServices.pickFiles.mockResolvedValue([file])`. */
export const buildDeviceFile = ({
  name,
  mimeType = 'text/plain',
  text = '',
  size = Buffer.byteLength(text),
}) => ({
  name,
  size,
  formDataPart: new File([text], name, {type: mimeType}),
  readText: async () => text,
});

/** Every function is a Jest mock. Backup files are kept in memory. */
export const createFakeDeviceServices = () => {
  const backupTexts = new Map();
  return {
    getAppVersion: jest.fn(() => '1.0.0'),
    shareFile: jest.fn().mockResolvedValue(),
    shareText: jest.fn().mockResolvedValue(),
    copyText: jest.fn().mockResolvedValue(),
    pickFiles: jest.fn().mockResolvedValue([]),
    createTextFile: jest.fn(async file => buildDeviceFile(file)),
    backupFiles: {
      write: jest.fn(async (name, text) => backupTexts.set(name, text)),
      list: jest.fn(async () => [...backupTexts.keys()]),
      read: jest.fn(async name => backupTexts.get(name)),
      remove: jest.fn(async name => backupTexts.delete(name)),
    },
    deleteTemporaryFiles: jest.fn().mockResolvedValue(),
    activateKeepAwake: jest.fn(),
    deactivateKeepAwake: jest.fn(),
  };
};
