export const createBackupFileName = date =>
  `plotlantern-backup-${date.getTime()}.json`;

export const getBackupDate = fileName =>
  new Date(Number(fileName.match(/\d+/)[0]));
