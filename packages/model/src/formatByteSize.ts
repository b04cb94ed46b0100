const UNITS = ['KB', 'MB', 'GB'];

/** Uses the units of the plan limits, multiples of 1024: "184 KB", "1.5 MB", "20 GB". */
export function formatByteSize(sizeBytes: number): string {
  const exponent = Math.min(
    Math.floor(Math.log2(sizeBytes) / 10),
    UNITS.length,
  );
  if (exponent < 1) {
    return sizeBytes === 1 ? '1 byte' : `${sizeBytes} bytes`;
  }
  const size = sizeBytes / 1024 ** exponent;
  return `${Number(size.toFixed(size < 10 ? 1 : 0))} ${UNITS[exponent - 1]}`;
}
