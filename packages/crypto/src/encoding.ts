// The npm package, since Hermes has neither TextDecoder nor Uint8Array.toBase64.
import {Buffer} from 'buffer';
import type {Bytes} from './WebCrypto';

type Encoding = 'utf8' | 'base64' | 'hex';

export function toBytes(text: string, encoding: Encoding): Bytes {
  return Buffer.from(text, encoding);
}

export function toText(
  {buffer, byteOffset, length}: Bytes,
  encoding: Encoding,
): string {
  return Buffer.from(buffer, byteOffset, length).toString(encoding);
}

export function concatBytes(...parts: Bytes[]): Bytes {
  const bytes = new Uint8Array(
    parts.reduce((length, part) => length + part.length, 0),
  );
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
