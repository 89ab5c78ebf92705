import { strToU8, zipSync } from 'fflate';

import { buildWorkbook } from '../../../../dev/testing/buildWorkbook';
import { createTestPlatform } from '../../../../dev/testing/testPlatform';
import { TRANSFER_DIRECTORY } from '../../../platform/files';
import { pickSpreadsheet } from '../pickSpreadsheet';

function pickFileContent(content, platform = createTestPlatform()) {
  platform.queuePickedFile('customers', content);
  return pickSpreadsheet(platform);
}

it('resolves null when the owner cancels', async () => {
  expect(await pickSpreadsheet(createTestPlatform())).toBeNull();
});

it('reads UTF-8 text as CSV', async () => {
  expect(await pickFileContent('नाम,भाव')).toEqual({
    fileName: 'customers',
    rows: [['नाम', 'भाव']],
  });
});

it('keeps the blank rows of a workbook', async () => {
  const { rows } = await pickFileContent(buildWorkbook([[], ['नाम'], [], ['रमेश', 60]]));

  expect(rows).toEqual([
    ['', ''],
    ['नाम', ''],
    ['', ''],
    ['रमेश', '60'],
  ]);
});

it('reads numbers as Excel shows them', async () => {
  const { rows } = await pickFileContent(buildWorkbook([[3.2 + 0.1, 9000000001, 35.661538]]));

  expect(rows).toEqual([['3.3', '9000000001', '35.661538']]);
});

it('deletes its copy of the picked file', async () => {
  const platform = createTestPlatform();

  await pickFileContent('Name', platform);

  expect(await platform.files.listFiles(TRANSFER_DIRECTORY)).toEqual([]);
});

it.each([
  ['an empty file', 'emptyFile', ' \n,,\n'],
  ['an empty workbook', 'emptyFile', buildWorkbook([])],
  ['an XLS file', 'legacyExcel', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1)],
  ['a PDF', 'pdf', '%PDF-1.7'],
  ['a JPEG', 'unsupportedFormat', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0x00, 0x10)],
  ['UTF-16 text', 'invalidEncoding', Buffer.from('\uFEFFName', 'utf16le')],
  ['Latin-1 text', 'invalidEncoding', Buffer.from('Café Good Luck', 'latin1')],
  ['a Word document', 'invalidWorkbook', zipSync({ 'word/document.xml': strToU8('<document/>') })],
  ['a truncated workbook', 'invalidWorkbook', buildWorkbook([['Name']]).slice(0, 200)],
  ['a file above 3 MB', 'fileTooLarge', 'a'.repeat(3_000_001)],
  ['a workbook above 10 MB of XML', 'fileTooLarge', buildWorkbook([['a'.repeat(10_000_000)]])],
])('rejects %s with %s', async (_description, code, content) => {
  await expect(pickFileContent(content)).rejects.toMatchObject({ code });
});
