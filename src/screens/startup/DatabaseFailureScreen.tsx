import type { ReactNode } from 'react';

import { Screen } from '../../components/layout/Screen';
import { LoadFailure } from '../../components/states/LoadFailure';

export function DatabaseFailureScreen({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactNode {
  return (
    <Screen>
      <LoadFailure error={error} onRetry={onRetry} />
    </Screen>
  );
}
