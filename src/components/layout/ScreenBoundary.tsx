import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { KeypadProvider } from '../keypad/KeypadProvider';
import { LoadFailure } from '../states/LoadFailure';
import { Screen } from './Screen';

function RenderFailure({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen>
      <LoadFailure error={error} onRetry={resetErrorBoundary} />
    </Screen>
  );
}

/** Gives a screen its own keypad state, and a failure state if it throws while rendering. */
export function ScreenBoundary({ children }: PropsWithChildren): ReactElement {
  return (
    <KeypadProvider>
      <ErrorBoundary FallbackComponent={RenderFailure}>{children}</ErrorBoundary>
    </KeypadProvider>
  );
}
