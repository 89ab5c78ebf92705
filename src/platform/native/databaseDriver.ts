import {
  DocumentDirectoryPath,
  exists,
  LibraryDirectoryPath,
  moveFile,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

import { DATABASE_FILE_SUFFIXES, type DatabaseDriver } from '../database';
import { deleteIfPresent, listDirectory } from './nativePaths';
import { openSqliteConnection } from './sqliteConnection';

function getDatabasePath(fileName: string): string {
  const androidDirectory = DocumentDirectoryPath.replace(/\/files$/, '/databases');
  return `${Platform.OS === 'android' ? androidDirectory : LibraryDirectoryPath}/${fileName}`;
}

// The files are handled directly: the library cannot rename, and on iOS its delete leaves the WAL.
export const nativeDatabaseDriver: DatabaseDriver = {
  openDatabase: openSqliteConnection,

  async renameDatabase(fileName, newFileName) {
    for (const suffix of DATABASE_FILE_SUFFIXES) {
      const sourcePath = getDatabasePath(fileName + suffix);
      const destinationPath = getDatabasePath(newFileName + suffix);
      if (await exists(sourcePath)) {
        await deleteIfPresent(destinationPath);
        await moveFile(sourcePath, destinationPath);
      }
    }
  },

  async deleteDatabase(fileName) {
    for (const suffix of DATABASE_FILE_SUFFIXES) {
      await deleteIfPresent(getDatabasePath(fileName + suffix));
    }
  },

  async listDatabases() {
    const fileNames = await listDirectory(getDatabasePath(''));
    return fileNames.filter(fileName => fileName.endsWith('.db'));
  },
};
