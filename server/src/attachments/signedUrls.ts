import {createHmac, timingSafeEqual} from 'node:crypto';
import type {
  ImageSize,
  SignedUrlResponse,
} from '@inkleaf/model/attachmentProtocol';
import {selectActiveSessions} from '../auth/sessions';
import {HOUR_MS} from '../core/clock';
import type {ServerContext} from '../core/context';
import {HttpError} from '../core/errors';

const SIGNED_URL_LIFETIME_MS = HOUR_MS;

interface UrlClaims {
  id: string;
  version: number;
  sessionId: string;
  /** Milliseconds since the Unix epoch. */
  expires: number;
}

function createExpiredUrlError(): HttpError {
  return new HttpError(
    403,
    'url_expired',
    'This link has expired. Open the file again.',
  );
}

/** The key is the hash of the session's token, so that signing out also revokes the session's URLs. */
async function signClaims(
  context: ServerContext,
  {id, version, sessionId, expires}: UrlClaims,
) {
  const {tokenHash, userId} = await selectActiveSessions(context)
    .select(['tokenHash', 'userId'])
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow(createExpiredUrlError);
  const signature = createHmac('sha256', tokenHash)
    .update(`${id}/${version}/${expires}`)
    .digest();
  return {signature, userId};
}

export async function createSignedUrl(
  context: ServerContext,
  sessionId: string,
  {id, version, size}: {id: string; version: number; size?: ImageSize},
): Promise<SignedUrlResponse> {
  const expires = context.clock.now().getTime() + SIGNED_URL_LIFETIME_MS;
  const {signature} = await signClaims(context, {
    id,
    version,
    sessionId,
    expires,
  });
  const query = new URLSearchParams({
    version: String(version),
    ...(size && {size}),
    sessionId,
    expires: String(expires),
    signature: signature.toString('hex'),
  });
  return {
    url: `/attachments/${id}/signed?${query}`,
    expiresAt: new Date(expires).toISOString(),
  };
}

/** Returns the id of the user for whom the URL was signed, or throws 403. */
export async function verifySignedUrl(
  context: ServerContext,
  claims: UrlClaims & {signature: string},
): Promise<string> {
  const {signature, userId} = await signClaims(context, claims);
  if (
    claims.expires <= context.clock.now().getTime() ||
    !timingSafeEqual(signature, Buffer.from(claims.signature, 'hex'))
  ) {
    throw createExpiredUrlError();
  }
  return userId;
}
