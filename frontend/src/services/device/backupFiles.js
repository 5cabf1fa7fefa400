import RNFS from 'react-native-fs';
import {readTextFile} from './fileContent';
import {writeTemporaryFile} from './temporaryFiles';

// Not the caches directory, which the system may purge: a backup can be the last copy.
const BACKUP_DIRECTORY = `${RNFS.DocumentDirectoryPath}/backups`;

const getBackupPath = name => `${BACKUP_DIRECTORY}/${name}`;

const backupFiles = {
  write: async (name, text) => {
    await RNFS.mkdir(BACKUP_DIRECTORY);
    // Moving a complete file means that a failed write leaves no truncated backup.
    await RNFS.moveFile(
      await writeTemporaryFile(name, text),
      getBackupPath(name),
    );
  },
  list: async () =>
    (await RNFS.exists(BACKUP_DIRECTORY)) ? RNFS.readdir(BACKUP_DIRECTORY) : [],
  read: name => readTextFile(getBackupPath(name)),
  remove: name => RNFS.unlink(getBackupPath(name)),
};

export default backupFiles;
