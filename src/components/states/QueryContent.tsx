import type { ReactNode } from 'react';

import { LoadFailure } from './LoadFailure';
import { LoadingSkeleton } from './LoadingSkeleton';

type QueryState<Data> = { data: Data | undefined; error: unknown; refetch: () => unknown };

type FallbackProps = { query: QueryState<unknown>; skeleton?: ReactNode };

/** The failure or the skeleton of a query that has no data to show. */
export function QueryFallback({ query, skeleton = <LoadingSkeleton /> }: FallbackProps): ReactNode {
  return query.error ? <LoadFailure error={query.error} onRetry={query.refetch} /> : skeleton;
}

type Props<Data> = {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Shows a failed reload as a failure too, because an outdated balance would look correct. */
export function QueryContent<Data>({ query, skeleton, children }: Props<Data>): ReactNode {
  if (query.error || query.data === undefined) {
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  return children(query.data);
}
