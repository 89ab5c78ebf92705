import type { PropsWithChildren, ReactNode } from 'react';

import { useBusiness } from '../../hooks/ledgerQueries';

export function OnboardingGate({ children }: PropsWithChildren): ReactNode {
  const { data: business } = useBusiness();
  return business ? children : null;
}
