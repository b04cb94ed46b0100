import {useEffect, useState} from 'react';

const MINUTE_MS = 60_000;

/** Returns a number that changes every minute, to refresh relative times. */
export function useMinuteCount(): number {
  const [minuteCount, setMinuteCount] = useState(0);
  useEffect(() => {
    const timer = setInterval(
      () => setMinuteCount(count => count + 1),
      MINUTE_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return minuteCount;
}
