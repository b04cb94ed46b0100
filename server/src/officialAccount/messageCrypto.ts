import {
  createCipheriv,
  createDecipheriv,
  createHash,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';
import {computeSha256} from '../core/hash';

/** The platform's safe mode: AES-256-CBC over 16 random bytes, the XML's length, the XML and the app id. */
interface SafeModeKey {
  appId: string;
  encodingAesKey: string;
}

const PREFIX_BYTES = 16;
const HEADER_BYTES = PREFIX_BYTES + 4;
const AES_BLOCK_BYTES = 16;
/** The platform pads to 32 bytes, which Node's automatic padding rejects. */
const PADDING_BLOCK_BYTES = 32;

export function computeSignature(values: readonly string[]): string {
  return createHash('sha1').update(values.toSorted().join('')).digest('hex');
}

export function isValidSignature(
  signature: string,
  values: readonly string[],
): boolean {
  return timingSafeEqual(
    computeSha256(signature),
    computeSha256(computeSignature(values)),
  );
}

function getCipherArguments(encodingAesKey: string) {
  const key = Buffer.from(`${encodingAesKey}=`, 'base64');
  return ['aes-256-cbc', key, key.subarray(0, AES_BLOCK_BYTES)] as const;
}

export function encryptMessage(
  {appId, encodingAesKey}: SafeModeKey,
  xml: string,
  prefix: Buffer = randomBytes(PREFIX_BYTES),
): string {
  const header = Buffer.concat([prefix], HEADER_BYTES);
  header.writeUInt32BE(Buffer.byteLength(xml), PREFIX_BYTES);
  const frame = Buffer.concat([header, Buffer.from(xml + appId)]);
  const paddingLength =
    PADDING_BLOCK_BYTES - (frame.length % PADDING_BLOCK_BYTES);
  const cipher = createCipheriv(
    ...getCipherArguments(encodingAesKey),
  ).setAutoPadding(false);
  return cipher
    .update(Buffer.concat([frame, Buffer.alloc(paddingLength, paddingLength)]))
    .toString('base64');
}

/** Returns undefined unless `encryptedText` was encrypted with this key for this app id. */
export function decryptMessage(
  {appId, encodingAesKey}: SafeModeKey,
  encryptedText: string,
): string | undefined {
  const decipher = createDecipheriv(
    ...getCipherArguments(encodingAesKey),
  ).setAutoPadding(false);
  const paddedFrame = decipher.update(Buffer.from(encryptedText, 'base64'));
  const frame = paddedFrame.subarray(0, -(paddedFrame.at(-1) ?? 0));
  if (frame.length < HEADER_BYTES) {
    return undefined;
  }
  const xmlEnd = HEADER_BYTES + frame.readUInt32BE(PREFIX_BYTES);
  return frame.subarray(xmlEnd).toString() === appId
    ? frame.toString('utf8', HEADER_BYTES, xmlEnd)
    : undefined;
}
