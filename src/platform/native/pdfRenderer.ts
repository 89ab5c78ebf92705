import { moveFile } from '@dr.pogodin/react-native-fs';
import { Mutex } from 'async-mutex';
import { generatePDF } from 'react-native-html-to-pdf';

import type { PdfRenderer } from '../files';
import { replacePath } from './nativePaths';
import { rejectAfterTimeout } from './timeout';

// iOS has no timeout of its own. Android's is 30 seconds.
const CONVERSION_TIMEOUT_MS = 90_000;

const PAGE_OPTIONS = {
  // A4 in points. The default is US Letter.
  width: 595,
  height: 842,
  // The options below are read by iOS only. Android takes its margins from the document's CSS.
  padding: 24,
  bgColor: '#FFFFFF',
  shouldPrintBackgrounds: true,
};

// Android rejects a second conversion while one runs, and iOS drops the first one's promise.
const conversionMutex = new Mutex();

export const nativePdfRenderer: PdfRenderer = {
  renderPdf: (html, outputPath) =>
    conversionMutex.runExclusive(async () => {
      const conversion = generatePDF({ ...PAGE_OPTIONS, html, fileName: 'document' });
      const { filePath } = await rejectAfterTimeout(conversion, CONVERSION_TIMEOUT_MS);
      // iOS resolves even when it could not write the file. The move then rejects.
      await replacePath(outputPath, absolutePath => moveFile(filePath, absolutePath));
    }),
};
