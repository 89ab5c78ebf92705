import './nativeModules';

import { nativeDocumentPicker } from '../documentPicker';
import { nativeFileStore as files } from '../fileStore';
import { nativeShareSheet } from '../shareSheet';
import { appDirectory, createNativeError, pickerModule, shareModule } from './nativeModules';

const BILL_FILE = {
  path: 'documents/bill.pdf',
  fileName: 'राम #1.pdf',
  mimeType: 'application/pdf',
};
const STAGED_BILL_URL = `file://${appDirectory}/cache/transfer/outgoing/%E0%A4%B0%E0%A4%BE%E0%A4%AE%20%231.pdf`;
const CONTENT_URI = 'content://com.android.providers.downloads.documents/document/42';

beforeEach(() => files.writeText(BILL_FILE.path, 'bill'));

describe('shareFile', () => {
  it('shares an encoded URL of a copy in the cache', async () => {
    shareModule.open.mockResolvedValue({ success: true, message: 'OK' });

    await nativeShareSheet.shareFile(BILL_FILE);

    expect(shareModule.open.mock.calls[0][0]).toMatchObject({ urls: [STAGED_BILL_URL] });
  });

  it('resolves when the sheet is cancelled', async () => {
    shareModule.open.mockResolvedValue({ success: false, message: 'CANCELED' });

    await expect(nativeShareSheet.shareFile(BILL_FILE)).resolves.toBeUndefined();
  });
});

describe('saveFile', () => {
  it('asks the system to copy the file, not move it', async () => {
    pickerModule.writeDocuments.mockResolvedValue([{ uri: CONTENT_URI, name: 'a', error: null }]);

    expect(await nativeDocumentPicker.saveFile(BILL_FILE)).toBe('saved');
    expect(pickerModule.writeDocuments.mock.calls[0][0]).toMatchObject({
      sourceUris: [STAGED_BILL_URL],
      copy: true,
    });
  });

  it('reports a cancelled dialog', async () => {
    pickerModule.writeDocuments.mockRejectedValue(createNativeError('OPERATION_CANCELED'));

    expect(await nativeDocumentPicker.saveFile(BILL_FILE)).toBe('cancelled');
  });

  it.each([
    ['diskFull', 'write failed: ENOSPC (No space left on device)'],
    ['fileNotSaved', 'open failed: EACCES (Permission denied)'],
  ])('rejects with %s when the library rejects with "%s"', async (code, message) => {
    pickerModule.writeDocuments.mockRejectedValue(createNativeError('EUNSPECIFIED', message));

    await expect(nativeDocumentPicker.saveFile(BILL_FILE)).rejects.toMatchObject({ code });
  });

  it('rejects when the library resolves with an error', async () => {
    pickerModule.writeDocuments.mockResolvedValue([
      { uri: CONTENT_URI, name: null, error: 'EACCES' },
    ]);

    await expect(nativeDocumentPicker.saveFile(BILL_FILE)).rejects.toMatchObject({
      code: 'fileNotSaved',
    });
  });
});

describe('pickFile', () => {
  beforeEach(() => {
    pickerModule.pick.mockResolvedValue([{ uri: CONTENT_URI, name: 'बही.json' }]);
  });

  it('copies a content:// document to a readable path', async () => {
    await files.writeText('cache/copy 1/picked', '{}');
    const localUri = `file://${appDirectory}/cache/copy%201/picked`;
    pickerModule.keepLocalCopy.mockResolvedValue([{ status: 'success', localUri }]);

    expect(await nativeDocumentPicker.pickFile()).toEqual({
      path: 'cache/transfer/picked',
      fileName: 'बही.json',
      byteCount: 2,
    });
  });

  it('returns an empty file, which Android refuses to copy', async () => {
    const copyError = 'No data was copied to the destination file';
    pickerModule.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError }]);

    expect(await nativeDocumentPicker.pickFile()).toMatchObject({ byteCount: 0 });
  });

  it('rejects when the copy fails', async () => {
    pickerModule.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No network' }]);

    await expect(nativeDocumentPicker.pickFile()).rejects.toMatchObject({ code: 'fileUnreadable' });
  });

  it.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])('resolves null on %s', async code => {
    pickerModule.pick.mockRejectedValue(createNativeError(code));

    expect(await nativeDocumentPicker.pickFile()).toBeNull();
  });
});
