import {Suspense, useDeferredValue, type SuspenseProps} from 'react';

/**
 * Shows lazy children as soon as they have loaded. React keeps a committed Suspense fallback for
 * at least 300 ms, but a deferred render that suspends commits none.
 */
export function DeferredSuspense({fallback, children}: SuspenseProps) {
  const isMounted = useDeferredValue(true, false);
  return (
    <Suspense fallback={fallback}>{isMounted ? children : fallback}</Suspense>
  );
}
