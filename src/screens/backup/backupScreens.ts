export type BackupScreenParams = {
  Backup: undefined;
  DeleteData: undefined;
};

export const backupScreens = {};
