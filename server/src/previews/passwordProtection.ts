import {createReadStream} from 'node:fs';

/** From [MS-OFFCRYPTO]: the stream of an encrypted docx, xlsx or pptx, and the CryptoAPI header of older formats. */
const ENCRYPTION_MARKERS = ['EncryptedPackage', 'Cryptographic Provider'].map(
  text => Buffer.from(text, 'utf16le'),
);
const OVERLAP_BYTES = Math.max(
  ...ENCRYPTION_MARKERS.map(marker => marker.length),
);

/** A document's text can contain a marker too, so ask only about a file that did not open. */
export async function isPasswordProtected(filePath: string): Promise<boolean> {
  let bytes = Buffer.alloc(0);
  for await (const chunk of createReadStream(filePath)) {
    bytes = Buffer.concat([bytes.subarray(-OVERLAP_BYTES), chunk]);
    if (ENCRYPTION_MARKERS.some(marker => bytes.includes(marker))) {
      return true;
    }
  }
  return false;
}
