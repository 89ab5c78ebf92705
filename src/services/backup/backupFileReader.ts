import { JSONParser } from '@streamparser/json';

import { BACKUP_APP_ID, type BackupFile } from '../../api/contract';
import { assertSupportedVersion, BackupError } from '../../domain/backup';
import type { FilePath, FileStore } from '../../platform/files';
import { advanceTask, type BackupTask } from './backupTask';
import { validateBackupEnvelope } from './backupValidator';

/** Hermes parses about 1 MB a second, and the screen updates only between chunks. */
const CHUNK_BYTE_COUNT = 256 * 1024;
/** The parser keeps everything but rows in memory. The largest row, a rate chart, is far smaller. */
const MAX_BYTE_COUNT_BETWEEN_ROWS = 1024 * 1024;

/** Unvalidated rows by table name. */
export type TableRows = BackupFile['tables'];
export type RowHandler = (tableRows: TableRows) => Promise<void>;

/** Parses a BackupFile incrementally, handing out its rows and keeping the rest. */
function createBackupParser() {
  const parser = new JSONParser({ paths: ['$', '$.app', '$.schemaVersion', '$.tables.*.*'] });
  const pendingRows = new Map<string, unknown[]>();
  let envelope: unknown;
  let isRecognized = false;

  parser.onValue = ({ value, key, parent, stack }) => {
    if (stack.length === 0) {
      envelope = value;
    } else if (Array.isArray(parent)) {
      const tableName = String(stack[stack.length - 1].key);
      const rows = pendingRows.get(tableName) ?? [];
      rows.push(parent.pop());
      pendingRows.set(tableName, rows);
      isRecognized = true;
    } else if (key === 'app') {
      isRecognized = value === BACKUP_APP_ID;
    } else if (key === 'schemaVersion' && isRecognized) {
      assertSupportedVersion(value);
    }
  };

  return {
    /** Returns the rows that end in `bytes`. */
    parseChunk(bytes: Uint8Array): TableRows {
      pendingRows.clear();
      try {
        parser.write(bytes);
      } catch (error) {
        const code = isRecognized ? 'damaged' : 'notBackup';
        throw error instanceof BackupError ? error : new BackupError(code, String(error));
      }
      return Object.fromEntries(pendingRows);
    },

    /** Call after the last chunk. Returns the document with its tables emptied. */
    getEnvelope(): unknown {
      if (envelope === undefined) {
        throw new BackupError(isRecognized ? 'truncated' : 'notBackup', 'JSON ends unexpectedly');
      }
      return envelope;
    },
  };
}

/** Streams the rows of the file at `path` to `onRows`, and resolves the rest of the file. */
export async function readBackupFile(
  files: Pick<FileStore, 'getFileSize' | 'readBytes'>,
  path: FilePath,
  onRows: RowHandler,
  task: BackupTask,
): Promise<BackupFile> {
  const fileSize = await files.getFileSize(path);
  if (!fileSize) {
    throw new BackupError('emptyFile', `file ${path} is empty or missing`);
  }
  const parser = createBackupParser();
  let lastRowOffset = 0;
  for (let byteOffset = 0; byteOffset < fileSize; byteOffset += CHUNK_BYTE_COUNT) {
    advanceTask(task, 'checking', byteOffset, fileSize);
    // Bytes, not text: a chunk can end inside a multi-byte letter.
    const tableRows = parser.parseChunk(await files.readBytes(path, byteOffset, CHUNK_BYTE_COUNT));
    if (Object.keys(tableRows).length > 0) {
      lastRowOffset = byteOffset;
      await onRows(tableRows);
    } else if (byteOffset - lastRowOffset >= MAX_BYTE_COUNT_BETWEEN_ROWS) {
      throw new BackupError('notBackup', `no row between bytes ${lastRowOffset} and ${byteOffset}`);
    }
  }
  return validateBackupEnvelope(parser.getEnvelope());
}
