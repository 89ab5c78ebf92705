import { SpreadsheetError } from '../../domain/spreadsheet';
import type { AppPlatform } from '../../platform/platform';
import { parseSpreadsheetRows } from './spreadsheetRows';

const MAX_FILE_BYTE_COUNT = 3_000_000;

type Spreadsheet = { fileName: string; rows: string[][] };

/** Asks for a CSV or XLSX file and reads it. Resolves null when the owner cancels. */
export async function pickSpreadsheet({
  documents,
  files,
}: Pick<AppPlatform, 'documents' | 'files'>): Promise<Spreadsheet | null> {
  const pickedFile = await documents.pickFile();
  if (!pickedFile) {
    return null;
  }
  const { path, fileName, byteCount } = pickedFile;
  try {
    if (byteCount > MAX_FILE_BYTE_COUNT) {
      throw new SpreadsheetError(
        'fileTooLarge',
        `byteCount ${byteCount} exceeds ${MAX_FILE_BYTE_COUNT}`,
      );
    }
    const bytes = await files.readBytes(path, 0, byteCount);
    return { fileName, rows: await parseSpreadsheetRows(bytes) };
  } finally {
    await files.deletePath(path);
  }
}
