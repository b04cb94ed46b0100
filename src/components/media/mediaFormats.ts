import {format} from 'date-fns/format';

/** Returns `m:ss`, or `h:mm:ss` from one hour. */
export function formatPlaybackTime(totalSeconds: number): string {
  return [totalSeconds / 3600, (totalSeconds / 60) % 60, totalSeconds % 60]
    .map(value => String(Math.floor(value)).padStart(2, '0'))
    .join(':')
    .replace(/^(00:)?0?/, '');
}

/** Returns a name such as `Photo 2027-01-07 09.30.00.jpg`. */
export function createCaptureFileName(
  prefix: string,
  extension: string,
  timeMs = Date.now(),
): string {
  return `${prefix} ${format(timeMs, 'yyyy-MM-dd HH.mm.ss')}.${extension}`;
}
