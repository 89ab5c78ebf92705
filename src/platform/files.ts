/**
 * A file private to the app, as `documents/...` or `cache/...`. The system may clear `cache/`.
 * Paths are relative because the absolute path of an iOS container changes between launches.
 */
export type FilePath = `documents/${string}` | `cache/${string}`;

/** Writes create missing parent directories, and reject with StorageError `diskFull` when full. */
export interface FileStore {
  /** Replaces the file with UTF-8 text. */
  writeText(path: FilePath, text: string): Promise<void>;
  appendText(path: FilePath, text: string): Promise<void>;
  readText(path: FilePath): Promise<string>;
  /** Returns fewer than `byteCount` bytes at the end of the file. */
  readBytes(path: FilePath, byteOffset: number, byteCount: number): Promise<Uint8Array>;
  /** Returns null for a missing file. */
  getFileSize(path: FilePath): Promise<number | null>;
  /** Returns the names of the files in a directory, or none if it is missing. */
  listFiles(directoryPath: FilePath): Promise<string[]>;
  /** Replaces the destination. */
  moveFile(sourcePath: FilePath, destinationPath: FilePath): Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing path is no error. */
  deletePath(path: FilePath): Promise<void>;
}

/** Adapters stage their copies of shared, saved and picked files under this directory. */
export const TRANSFER_DIRECTORY: FilePath = 'cache/transfer';

/** `fileName` is the name that the receiver sees. */
export type OutgoingFile = { path: FilePath; fileName: string; mimeType: string };

type PickedFile = { path: FilePath; fileName: string; byteCount: number };

export interface PdfRenderer {
  /** Prints a self-contained HTML document to A4. Resolves once the file exists. */
  renderPdf(html: string, outputPath: FilePath): Promise<void>;
}

/** Both calls resolve when the sheet closes: the system does not tell sent from cancelled. */
export interface ShareSheet {
  shareFile(file: OutgoingFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface DocumentPicker {
  /** Copies the chosen file into the cache. Resolves null when the owner cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Shows the system's save dialog. */
  saveFile(file: OutgoingFile): Promise<'saved' | 'cancelled'>;
}
