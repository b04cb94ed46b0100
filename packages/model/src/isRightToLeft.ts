const RIGHT_TO_LEFT_START = /^\P{L}*[\u0590-\u08ff]/u;

/** Returns true when the first letter of `text` is of a right-to-left script. */
export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_START.test(text);
}
