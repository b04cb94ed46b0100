import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {ErrorState} from './ErrorState';
import {Skeleton} from './Skeleton';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Shows a query's data, a skeleton while it first loads, or its error with a retry. */
export function QueryContent<Data>({query, children}: QueryContentProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.isError ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <Skeleton />
  );
}
