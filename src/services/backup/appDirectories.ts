import type { FilePath } from '../../platform/files';

export const BILL_PDF_DIRECTORY: FilePath = 'documents/bills';
