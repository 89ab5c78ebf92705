import type { PropsWithChildren, ReactNode } from 'react';

import { useBusiness } from '../../hooks/ledgerQueries';
import { OnboardingFlow } from './OnboardingFlow';

/** Shows onboarding until a business exists, whether it was set up or restored. */
export function OnboardingGate({ children }: PropsWithChildren): ReactNode {
  const { data: business } = useBusiness();
  return business ? children : <OnboardingFlow />;
}
