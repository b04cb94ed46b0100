/** Formats a count with its noun: "1 note", "2 notes". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}

const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08ff]/;

/** Keeps right-to-left `text` from reordering the dates and punctuation of the label around it. */
export function isolateDirection(text: string): string {
  return RIGHT_TO_LEFT_CHARACTER.test(text)
    ? `\u200e\u2068${text}\u2069`
    : text;
}
