import type {Config} from '../core/config';
import {createForbiddenError} from '../core/errors';
import {
  computeSignature,
  decryptMessage,
  encryptMessage,
  isValidSignature,
} from './messageCrypto';
import {
  formatMessageXml,
  parseMessageXml,
  type MessageFields,
} from './messageXml';

export type AccountSettings = NonNullable<Config['officialAccount']>;

interface CallbackQuery {
  signature: string;
  timestamp: string;
  nonce: string;
  msg_signature?: string;
}

interface OpenedEnvelope {
  fields: MessageFields;
  /** Encodes a reply in the mode, and with the key, of the request. */
  encodeReply(xml: string): string;
}

/** Bounds the replay of a captured request. It must be shorter than the retention of receipts. */
const MAX_CLOCK_SKEW_SECONDS = 10 * 60;

export function assertSignedByPlatform(
  {token}: AccountSettings,
  {signature, timestamp, nonce}: CallbackQuery,
  now: Date,
): void {
  const isRecent =
    Math.abs(now.getTime() / 1000 - Number(timestamp)) <=
    MAX_CLOCK_SKEW_SECONDS;
  if (!isRecent || !isValidSignature(signature, [token, timestamp, nonce])) {
    throw createForbiddenError(
      'signature is incorrect, or timestamp is not current',
    );
  }
}

/** With a key configured, a plaintext message is refused, because its signature does not cover the body. */
export function openEnvelope(
  {token, safeMode}: AccountSettings,
  {timestamp, nonce, msg_signature: messageSignature = ''}: CallbackQuery,
  body: string,
): OpenedEnvelope {
  const outerFields = parseMessageXml(body);
  if (!safeMode) {
    return {fields: outerFields, encodeReply: xml => xml};
  }
  const {Encrypt: encryptedText = ''} = outerFields;
  if (
    !isValidSignature(messageSignature, [
      token,
      timestamp,
      nonce,
      encryptedText,
    ])
  ) {
    throw createForbiddenError('msg_signature is incorrect');
  }
  for (const encodingAesKey of safeMode.encodingAesKeys) {
    const key = {appId: safeMode.appId, encodingAesKey};
    const xml = decryptMessage(key, encryptedText);
    if (xml !== undefined) {
      return {
        fields: parseMessageXml(xml),
        encodeReply(replyXml) {
          const encryptedReply = encryptMessage(key, replyXml);
          return formatMessageXml({
            Encrypt: encryptedReply,
            MsgSignature: computeSignature([
              token,
              timestamp,
              nonce,
              encryptedReply,
            ]),
            TimeStamp: Number(timestamp),
            Nonce: nonce,
          });
        },
      };
    }
  }
  throw createForbiddenError(
    'Encrypt does not match the configured key and app id',
  );
}
