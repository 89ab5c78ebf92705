import {
  appendFile,
  exists,
  moveFile,
  read,
  readFile,
  stat,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';

import type { FileStore } from '../files';
import {
  deleteIfPresent,
  listDirectory,
  replacePath,
  toAbsolutePath,
  writeToPath,
} from './nativePaths';

export const nativeFileStore: FileStore = {
  writeText: (path, text) => replacePath(path, absolutePath => writeFile(absolutePath, text)),
  appendText: (path, text) => writeToPath(path, absolutePath => appendFile(absolutePath, text)),
  readText: path => readFile(toAbsolutePath(path)),

  async readBytes(path, byteOffset, byteCount) {
    const absolutePath = toAbsolutePath(path);
    // Android rejects a read that starts at the end of the file.
    if (byteOffset >= (await stat(absolutePath)).size) {
      return new Uint8Array();
    }
    return toByteArray(await read(absolutePath, byteCount, byteOffset, 'base64'));
  },

  async getFileSize(path) {
    const absolutePath = toAbsolutePath(path);
    return (await exists(absolutePath)) ? (await stat(absolutePath)).size : null;
  },

  listFiles: directoryPath => listDirectory(toAbsolutePath(directoryPath)),
  moveFile: (sourcePath, destinationPath) =>
    replacePath(destinationPath, absolutePath =>
      moveFile(toAbsolutePath(sourcePath), absolutePath),
    ),
  deletePath: path => deleteIfPresent(toAbsolutePath(path)),
};
