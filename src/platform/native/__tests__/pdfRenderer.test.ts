import './nativeModules';

import { nativeFileStore as files } from '../fileStore';
import { nativePdfRenderer } from '../pdfRenderer';
import { appDirectory, pdfModule } from './nativeModules';

const CONVERSION_RESULT = { filePath: `${appDirectory}/cache/document.pdf`, numberOfPages: '1' };

afterEach(() => {
  jest.useRealTimers();
});

it('gives each of two simultaneous conversions its own file', async () => {
  pdfModule.convert.mockImplementation(async ({ html }) => {
    await files.writeText('cache/document.pdf', html);
    return CONVERSION_RESULT;
  });

  await Promise.all([
    nativePdfRenderer.renderPdf('first', 'documents/1.pdf'),
    nativePdfRenderer.renderPdf('second', 'documents/2.pdf'),
  ]);

  expect(await files.readText('documents/1.pdf')).toBe('first');
  expect(await files.readText('documents/2.pdf')).toBe('second');
});

it('rejects when iOS reports success without writing the file', async () => {
  pdfModule.convert.mockResolvedValue(CONVERSION_RESULT);

  await expect(nativePdfRenderer.renderPdf('bill', 'documents/1.pdf')).rejects.toThrow('ENOENT');
});

it('rejects when the conversion never settles', async () => {
  jest.useFakeTimers();
  pdfModule.convert.mockReturnValue(new Promise(() => undefined));
  const rendering = nativePdfRenderer.renderPdf('bill', 'documents/1.pdf').catch(error => error);

  await jest.advanceTimersByTimeAsync(90_000);

  expect(await rendering).toHaveProperty('message', 'native call exceeded timeoutMs 90000');
});
