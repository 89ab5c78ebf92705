import { type ReactNode, useState } from 'react';

import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import type { ImportSource } from '../../services/customers/customerImportService';
import { ImportGuide } from './ImportGuide';
import { ImportPreview } from './ImportPreview';

export function CustomerImportScreen(): ReactNode {
  const [source, setSource] = useState<ImportSource | null>(null);
  const [fileError, setFileError] = useState<unknown>(null);
  // As the preview's key, it discards the choices made for the previous file.
  const [pickCount, setPickCount] = useState(0);

  const pickMutation = useLedgerMutation(services => services.customerImport.pickImportSource(), {
    onSuccess: pickedSource => {
      if (pickedSource) {
        setSource(pickedSource);
        setPickCount(pickCount + 1);
      }
    },
    onError: error => {
      setSource(null);
      setFileError(error);
    },
  });

  return source ? (
    <ImportPreview key={pickCount} source={source} pickMutation={pickMutation} />
  ) : (
    <ImportGuide fileError={fileError} pickMutation={pickMutation} />
  );
}
