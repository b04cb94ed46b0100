import {createPublicKey} from 'node:crypto';
import type {
  Certificate,
  SetCertificateRequest,
} from '@inkleaf/model/encryptionProtocol';
import {attempt} from 'es-toolkit';
import {Check} from 'typebox/value';
import {runAccountTransaction} from '../account/reauthentication';
import type {Session} from '../auth/sessions';
import {getUser, updateUser} from '../auth/users';
import type {ServerContext} from '../core/context';
import {HttpError} from '../core/errors';
import {WrappedPrivateKeySchema} from './schemas';

const MODULUS_BIT_COUNT = 2048;

function assertValidCertificate({
  encPublicKey,
  encPrivateKeyWrapped,
}: Certificate): void {
  const [, isValid] = attempt(() => {
    const key = createPublicKey({
      key: Buffer.from(encPublicKey, 'base64'),
      format: 'der',
      type: 'spki',
    });
    return (
      key.asymmetricKeyType === 'rsa' &&
      key.asymmetricKeyDetails?.modulusLength === MODULUS_BIT_COUNT &&
      Check(WrappedPrivateKeySchema, JSON.parse(encPrivateKeyWrapped))
    );
  });
  if (!isValid) {
    throw new HttpError(
      400,
      'invalid_request',
      'This is not an RSA-2048 certificate.',
    );
  }
}

export function setCertificate(
  context: ServerContext,
  session: Session,
  {
    encPublicKey,
    encPrivateKeyWrapped,
    previousPrivateKeyWrapped,
  }: SetCertificateRequest,
): Promise<void> {
  const certificate = {encPublicKey, encPrivateKeyWrapped};
  assertValidCertificate(certificate);
  return runAccountTransaction(context, session, async transaction => {
    const user = await getUser(context, transaction, session.userId);
    if (
      ![previousPrivateKeyWrapped, encPrivateKeyWrapped].includes(
        user.encPrivateKeyWrapped,
      )
    ) {
      throw new HttpError(
        409,
        'certificate_changed',
        'Your certificate password was just set on another device.',
      );
    }
    await updateUser(context, transaction, user.id, {
      ...certificate,
      certificateSuspended: false,
    });
  });
}
