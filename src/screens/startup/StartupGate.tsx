import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { useBusiness } from '../../hooks/ledgerQueries';
import { AccountDeletionGate } from '../backup/AccountDeletionGate';
import { RestoreFlow } from '../backup/RestoreFlow';
import { AutomaticBackup } from './AutomaticBackup';
import { DatabaseFailureScreen } from './DatabaseFailureScreen';
import { LaunchScreen } from './LaunchScreen';

/** `error` is null during each attempt to open, which must not close a restore in progress. */
function ClosedLedger({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const [isRestoring, setIsRestoring] = useState(false);
  if (isRestoring) {
    return <RestoreFlow onClose={() => setIsRestoring(false)} />;
  }
  if (error) {
    return (
      <DatabaseFailureScreen
        error={error}
        onRetry={onRetry}
        onRestore={() => setIsRestoring(true)}
      />
    );
  }
  return <LaunchScreen />;
}

/** Draws `children` once the database is open. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const { data: business, error, refetch } = useBusiness();
  if (business === undefined) {
    return <ClosedLedger error={error} onRetry={refetch} />;
  }
  return (
    <AccountDeletionGate>
      {children}
      {business && <AutomaticBackup />}
    </AccountDeletionGate>
  );
}
