const CARRIAGE_RETURN = 0x0d;
const LINE_FEED = 0x0a;

/** Converts a message whose lines end in CR alone to CRLF. Any other message is returned unchanged. */
export function normalizeLineEndings(message: Uint8Array): Uint8Array {
  const lineEndIndex = message.findIndex(
    byte => byte === CARRIAGE_RETURN || byte === LINE_FEED,
  );
  if (
    message[lineEndIndex] !== CARRIAGE_RETURN ||
    message[lineEndIndex + 1] === LINE_FEED
  ) {
    return message;
  }
  const text = Buffer.from(message).toString('latin1');
  return Buffer.from(text.replace(/\r\n?/g, '\r\n'), 'latin1');
}
