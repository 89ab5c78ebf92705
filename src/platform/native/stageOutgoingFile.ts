import { copyFile } from '@dr.pogodin/react-native-fs';

import { type FilePath, type OutgoingFile, TRANSFER_DIRECTORY } from '../files';
import { replacePath, toAbsolutePath } from './nativePaths';

/**
 * Copies the file into the cache under its final name and returns its `file://` URL. Android can
 * share only from the cache, and both libraries take the name from the path.
 */
export async function stageOutgoingFile({ path, fileName }: OutgoingFile): Promise<string> {
  const stagedPath: FilePath = `${TRANSFER_DIRECTORY}/outgoing/${fileName}`;
  await replacePath(stagedPath, absolutePath => copyFile(toAbsolutePath(path), absolutePath));
  return `file://${toAbsolutePath(stagedPath).split('/').map(encodeURIComponent).join('/')}`;
}
