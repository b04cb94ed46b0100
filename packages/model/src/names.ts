/** Returns a folder name or tag in NFC, trimmed, with each run of white space as one space. */
export function normalizeName(name: string): string {
  return name.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Two folder names or tags are the same when their keys are equal. */
export function getNameKey(name: string): string {
  return normalizeName(name).toLowerCase();
}

/** E-mail addresses match whatever their case or surrounding spaces. */
export function normalizeEmail(email: string): string {
  return email.normalize('NFC').trim().toLowerCase();
}

/** Returns the first `maxLength` code points of `text`, so that no surrogate pair is split. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength
    ? text
    : [...text.slice(0, 2 * maxLength)].slice(0, maxLength).join('');
}
