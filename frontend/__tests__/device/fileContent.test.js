import {readTextFile, writeFile} from '../../src/services/device/fileContent';
import fileSystem from '../support/fakeFileSystem';

jest.mock('react-native-fs', () => require('../support/fakeFileSystem'));

it('keeps the characters whose bytes span two chunks', async () => {
  const text = 'a🏮'.repeat(100_000);
  await fileSystem.mkdir('/caches');

  await writeFile('/caches/large.txt', text);

  expect(await readTextFile('/caches/large.txt')).toBe(text);
});
