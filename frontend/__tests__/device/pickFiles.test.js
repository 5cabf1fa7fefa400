import {keepLocalCopy, pick} from '@react-native-documents/picker';
import pickFiles from '../../src/services/device/pickFiles';
import {deleteTemporaryFiles} from '../../src/services/device/temporaryFiles';
import {filesByPath} from '../support/fakeFileSystem';

jest.mock('react-native-fs', () => require('../support/fakeFileSystem'));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: {},
}));
jest.mock('../../src/utilities/createId', () => () => 'id');

beforeEach(() => {
  pick.mockResolvedValue([
    {uri: 'content://documents/7', name: 'Old Mill.md', type: null},
  ]);
  keepLocalCopy.mockResolvedValue([
    {status: 'success', localUri: 'file:///caches/copy/document'},
  ]);
  filesByPath.set('/caches/copy/document', Buffer.from('# Mühle'));
});

it('returns a file that FormData can upload', async () => {
  expect(await pickFiles({fileKind: 'markdown'})).toMatchObject([
    {
      name: 'Old Mill.md',
      size: 8,
      formDataPart: {
        uri: 'file:///caches/temporary/id/Old%20Mill.md',
        name: 'Old Mill.md',
        type: 'application/octet-stream',
      },
    },
  ]);
});

it("reads a picked file's text", async () => {
  const [file] = await pickFiles({fileKind: 'markdown'});

  expect(await file.readText()).toBe('# Mühle');
});

it('leaves no copy after deleteTemporaryFiles', async () => {
  await pickFiles({fileKind: 'markdown'});

  await deleteTemporaryFiles();

  expect(filesByPath.size).toBe(0);
});

it('returns no files when the user cancels', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await pickFiles({fileKind: 'json'})).toEqual([]);
});

it('rejects when the document cannot be copied', async () => {
  keepLocalCopy.mockResolvedValue([
    {status: 'error', copyError: 'No space left'},
  ]);

  await expect(pickFiles({fileKind: 'json'})).rejects.toThrow(
    'Cannot copy content://documents/7: No space left',
  );
});
