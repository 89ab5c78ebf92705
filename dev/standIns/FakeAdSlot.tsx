import type { ReactNode } from 'react';

import { AdCard } from '../../src/components/ads/AdCard';
import { OfflineAdLine } from '../../src/components/ads/OperatorAdSlot';
import { useIsOnline } from '../../src/hooks/useIsOnline';

/** A placeholder banner that needs no server. */
export function FakeAdSlot(): ReactNode {
  if (!useIsOnline()) {
    return <OfflineAdLine />;
  }
  return <AdCard title="Sample Cattle Feed" text="Placeholder ad for development" linkUrl={null} />;
}
