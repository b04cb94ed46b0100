interface TextChange {
  start: number;
  beforeEnd: number;
  afterEnd: number;
}

export function isLowSurrogate(text: string, index: number): boolean {
  return (text.charCodeAt(index) & 0xfc00) === 0xdc00;
}

/** Returns the one range in which two texts differ. It never splits a surrogate pair. */
export function diffText(before: string, after: string): TextChange {
  const sharedLength = Math.min(before.length, after.length);
  let start = 0;
  while (start < sharedLength && before[start] === after[start]) {
    start++;
  }
  if (start > 0 && isLowSurrogate(before, start)) {
    start--;
  }
  let suffixLength = 0;
  while (
    start + suffixLength < sharedLength &&
    before.at(-1 - suffixLength) === after.at(-1 - suffixLength)
  ) {
    suffixLength++;
  }
  if (isLowSurrogate(before, before.length - suffixLength)) {
    suffixLength--;
  }
  return {
    start,
    beforeEnd: before.length - suffixLength,
    afterEnd: after.length - suffixLength,
  };
}
