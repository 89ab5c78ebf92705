import { moveFile } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';

import { DeviceError } from '../../domain/errors';
import { type DocumentPicker, type FilePath, TRANSFER_DIRECTORY } from '../files';
import { nativeFileStore } from './fileStore';
import { assertDiskNotFull, getErrorCode } from './nativeErrors';
import { replacePath } from './nativePaths';
import { stageOutgoingFile } from './stageOutgoingFile';

const PICKED_FILE_NAME = 'picked';
const PICKED_FILE_PATH: FilePath = `${TRANSFER_DIRECTORY}/${PICKED_FILE_NAME}`;
const ANDROID_EMPTY_FILE_ERROR = 'No data was copied';

/** Resolves null when the dialog is cancelled, or is open already after a double tap. */
async function awaitDialog<T>(dialog: Promise<[T, ...T[]]>): Promise<T | null> {
  try {
    const [result] = await dialog;
    return result;
  } catch (error) {
    const code = getErrorCode(error);
    if (code === errorCodes.OPERATION_CANCELED || code === errorCodes.IN_PROGRESS) {
      return null;
    }
    throw error;
  }
}

async function copyPickedFile(uri: string): Promise<void> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: PICKED_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'success') {
    const copyUri = decodeURIComponent(copy.localUri);
    await replacePath(PICKED_FILE_PATH, absolutePath => moveFile(copyUri, absolutePath));
  } else if (copy.copyError.includes(ANDROID_EMPTY_FILE_ERROR)) {
    await nativeFileStore.writeText(PICKED_FILE_PATH, '');
  } else {
    assertDiskNotFull(copy.copyError);
    throw new DeviceError('fileUnreadable', `keepLocalCopy failed: ${copy.copyError}`);
  }
}

function throwSaveError(error: unknown): never {
  assertDiskNotFull(String(error));
  throw new DeviceError('fileNotSaved', `saveDocuments failed: ${String(error)}`);
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickFile() {
    // Android 8 and 9 and some apps label JSON and CSV as binary, so every type is offered.
    const file = await awaitDialog(pick({ type: types.allFiles }));
    if (!file) {
      return null;
    }
    await copyPickedFile(file.uri);
    const byteCount = (await nativeFileStore.getFileSize(PICKED_FILE_PATH)) ?? 0;
    return { path: PICKED_FILE_PATH, fileName: file.name ?? '', byteCount };
  },

  async saveFile(file) {
    const { fileName, mimeType } = file;
    const sourceUris = [await stageOutgoingFile(file)];
    // Without `copy`, iOS moves the source.
    const savedFile = await awaitDialog(
      saveDocuments({ sourceUris, fileName, mimeType, copy: true }),
    ).catch(throwSaveError);
    if (savedFile?.error) {
      throwSaveError(savedFile.error);
    }
    return savedFile ? 'saved' : 'cancelled';
  },
};
