import backupFiles from '../../src/services/device/backupFiles';
import {deleteTemporaryFiles} from '../../src/services/device/temporaryFiles';

jest.mock('react-native-fs', () => require('../support/fakeFileSystem'));

it('lists no files before the first backup', async () => {
  expect(await backupFiles.list()).toEqual([]);
});

it('keeps a backup when the temporary files are deleted', async () => {
  await backupFiles.write('first.json', '{"schemaVersion":1}');

  await deleteTemporaryFiles();

  expect(await backupFiles.read('first.json')).toBe('{"schemaVersion":1}');
});

it('removes only the named backup', async () => {
  await backupFiles.write('first.json', '{}');
  await backupFiles.write('second.json', '{}');

  await backupFiles.remove('first.json');

  expect(await backupFiles.list()).toEqual(['second.json']);
});
