import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Sheet } from '../../components/layout/Sheet';
import { LoadingSkeleton } from '../../components/states/LoadingSkeleton';
import { QueryFallback } from '../../components/states/QueryContent';

/** A record's sheet while `query` is loading, or after it has failed. */
export function SheetFallback({ query }: { query: UseQueryResult }): ReactNode {
  const skeleton = (
    <>
      <LoadingSkeleton rowCount={1} />
      <LoadingSkeleton cardHeights={[48, 76, 86]} rowCount={0} />
    </>
  );
  return (
    <Sheet>
      <QueryFallback query={query} skeleton={skeleton} />
    </Sheet>
  );
}
