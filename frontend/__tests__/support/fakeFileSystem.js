import {basename, dirname} from 'node:path';
import {fileURLToPath} from 'node:url';

export const filesByPath = new Map();
const directories = new Set();

beforeEach(() => {
  filesByPath.clear();
  directories.clear();
  // React Native's fetch also reads file URIs.
  jest
    .spyOn(global, 'fetch')
    .mockImplementation(
      async uri => new Response(filesByPath.get(fileURLToPath(uri))),
    );
});

const assertExists = path => {
  if (!filesByPath.has(path) && !directories.has(path)) {
    throw new Error(`ENOENT: ${path}`);
  }
};

const listPaths = directory =>
  [...filesByPath.keys()].filter(path => path.startsWith(`${directory}/`));

const writeBuffer = (path, buffer) => {
  assertExists(dirname(path));
  filesByPath.set(path, buffer);
};

/** An in-memory react-native-fs. Like the real one, it rejects on a missing path. */
export default {
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  mkdir: async path => directories.add(path).add(dirname(path)),
  exists: async path => directories.has(path),
  writeFile: async (path, content, encoding) =>
    writeBuffer(path, Buffer.from(content, encoding)),
  appendFile: async (path, content, encoding) =>
    writeBuffer(
      path,
      Buffer.concat([filesByPath.get(path), Buffer.from(content, encoding)]),
    ),
  stat: async path => ({size: filesByPath.get(path).length}),
  moveFile: async (source, targetPath) => {
    const sourcePath = source.replace('file://', '');
    assertExists(sourcePath);
    writeBuffer(targetPath, filesByPath.get(sourcePath));
    filesByPath.delete(sourcePath);
  },
  readdir: async directory => {
    assertExists(directory);
    return listPaths(directory).map(path => basename(path));
  },
  unlink: async path => {
    assertExists(path);
    [path, ...listPaths(path)].forEach(filePath =>
      filesByPath.delete(filePath),
    );
  },
};
