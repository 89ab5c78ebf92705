import { existsSync } from 'node:fs';
import {
  appendFile,
  mkdir,
  open,
  readdir,
  readFile,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';

import type { FilePath, FileStore } from '../../src/platform/files';

/** Real files under `directory`, for backups that are too large to keep in memory. */
export function createNodeFileStore(directory: string): FileStore {
  function resolvePath(filePath: FilePath): string {
    return path.join(directory, filePath);
  }

  async function prepareOutputPath(filePath: FilePath): Promise<string> {
    await mkdir(path.dirname(resolvePath(filePath)), { recursive: true });
    return resolvePath(filePath);
  }

  return {
    writeText: async (filePath, text) => writeFile(await prepareOutputPath(filePath), text),
    appendText: async (filePath, text) => appendFile(await prepareOutputPath(filePath), text),
    readText: filePath => readFile(resolvePath(filePath), 'utf8'),

    async readBytes(filePath, byteOffset, byteCount) {
      const file = await open(resolvePath(filePath));
      const bytes = new Uint8Array(byteCount);
      const { bytesRead } = await file
        .read(bytes, 0, byteCount, byteOffset)
        .finally(() => file.close());
      return bytes.subarray(0, bytesRead);
    },

    async getFileSize(filePath) {
      return existsSync(resolvePath(filePath)) ? (await stat(resolvePath(filePath))).size : null;
    },

    async listFiles(directoryPath) {
      return existsSync(resolvePath(directoryPath)) ? readdir(resolvePath(directoryPath)) : [];
    },

    async moveFile(sourcePath, destinationPath) {
      await rename(resolvePath(sourcePath), await prepareOutputPath(destinationPath));
    },

    deletePath: filePath => rm(resolvePath(filePath), { recursive: true, force: true }),
  };
}
