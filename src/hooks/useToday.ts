import {useSyncExternalStore} from 'react';
import {formatIsoDate} from '../utils/dateFormats';

const POLL_INTERVAL_MS = 30_000;

// A single timer for midnight would be late after the device sleeps or changes time zone.
function subscribeToClock(listener: () => void) {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the device's current date as YYYY-MM-DD, and renders again when it changes. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, () =>
    formatIsoDate(new Date()),
  );
}
