import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';

import type { FilePath } from '../files';
import { assertDiskNotFull, getErrorCode } from './nativeErrors';

export function toAbsolutePath(path: FilePath): string {
  const [root, ...segments] = path.split('/');
  return [root === 'cache' ? CachesDirectoryPath : DocumentDirectoryPath, ...segments].join('/');
}

export async function deleteIfPresent(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

export async function listDirectory(absolutePath: string): Promise<string[]> {
  return (await exists(absolutePath)) ? readdir(absolutePath) : [];
}

type FileWriter = (absolutePath: string) => Promise<void>;

/** Creates the parent directories, which the library does not, and translates a full disk. */
export async function writeToPath(path: FilePath, writeContent: FileWriter): Promise<void> {
  const absolutePath = toAbsolutePath(path);
  try {
    await mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
    await writeContent(absolutePath);
  } catch (error) {
    assertDiskNotFull(`${getErrorCode(error)} ${String(error)}`);
    throw error;
  }
}

/** Deletes first: Android 9 may not truncate a file, and iOS refuses to move or copy over one. */
export function replacePath(path: FilePath, writeContent: FileWriter): Promise<void> {
  return writeToPath(path, async absolutePath => {
    await deleteIfPresent(absolutePath);
    await writeContent(absolutePath);
  });
}
