import RNFS from 'react-native-fs';

// Not the caches directory, which the system may purge: a backup can be the last copy.
const BACKUP_DIRECTORY = `${RNFS.DocumentDirectoryPath}/backups`;

const getBackupPath = name => `${BACKUP_DIRECTORY}/${name}`;

const backupFiles = {
  write: async (name, text) => {
    await RNFS.mkdir(BACKUP_DIRECTORY);
    await RNFS.writeFile(getBackupPath(name), text, 'utf8');
  },
  list: async () =>
    (await RNFS.exists(BACKUP_DIRECTORY)) ? RNFS.readdir(BACKUP_DIRECTORY) : [],
  read: name => RNFS.readFile(getBackupPath(name), 'utf8'),
  remove: name => RNFS.unlink(getBackupPath(name)),
};

export default backupFiles;
