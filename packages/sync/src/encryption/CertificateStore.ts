import {getSerialNumber, type KeyPair} from '@inkleaf/crypto/certificate';
import {
  createSealers,
  type ByteCipher,
  type Sealer,
  type Sealers,
} from '@inkleaf/crypto/sealing';
import type {
  Certificate,
  SetCertificateRequest,
} from '@inkleaf/model/encryptionProtocol';
import {getOrInsert} from '../util/getOrInsert';
import type {EncryptionContext} from './context';

export function getCertificateSecretName(userId: string): string {
  return `certificate.${userId}`;
}

/** The user's wrapped certificate. The device's copy outlives a server that is restored to before it. */
export class CertificateStore {
  private deviceCertificate: Certificate | undefined;
  private readonly sealers = new Map<string, Promise<Sealers>>();
  private readonly secretName: string;

  constructor(private readonly context: EncryptionContext) {
    this.secretName = getCertificateSecretName(context.client.getUser().id);
  }

  async loadCertificate(): Promise<void> {
    const json = await this.context.secureStore.getSecret(this.secretName);
    this.deviceCertificate ??= json ? JSON.parse(json) : undefined;
  }

  /** Returns the newer of the server's and the device's copies. */
  getCertificate(): Certificate | undefined {
    const serverCertificate = this.getServerCertificate();
    return getSerialNumber(this.deviceCertificate) >
      getSerialNumber(serverCertificate)
      ? this.deviceCertificate
      : serverCertificate;
  }

  requireCertificate(): Certificate {
    const certificate = this.getCertificate();
    if (!certificate) {
      throw new Error(`secret ${this.secretName} does not exist`);
    }
    return certificate;
  }

  /** True when the certificate may belong to someone who registered the address before its owner. */
  isSuspended(): boolean {
    const {certificateSuspended, encPublicKey} = this.context.client.getUser();
    return certificateSuspended && encPublicKey !== null;
  }

  /** False when text that is sealed without an unlock might be unreadable to the user. */
  canSealValues(): boolean {
    return this.getCertificate() !== undefined && !this.isSuspended();
  }

  /** Generates and wraps a sealing key on the first call for each certificate. */
  loadSealers(): Promise<Sealers> {
    const {encPublicKey} = this.requireCertificate();
    return getOrInsert(this.sealers, encPublicKey, () =>
      createSealers(this.context.crypto, encPublicKey),
    );
  }

  readonly sealValue: Sealer = async (noteId, value) =>
    (await this.loadSealers()).sealValue(noteId, value);

  readonly sealBytes: ByteCipher = async (noteId, bytes) =>
    (await this.loadSealers()).sealBytes(noteId, bytes);

  /** Rejects with 409 unless the server's certificate is `previous`. */
  async replaceCertificate(
    certificate: Certificate,
    previous: Certificate | undefined,
  ): Promise<void> {
    const {transport, client} = this.context;
    const body: SetCertificateRequest = {
      ...certificate,
      previousPrivateKeyWrapped: previous?.encPrivateKeyWrapped ?? null,
    };
    try {
      await transport.sendRequest({
        method: 'PUT',
        path: '/account/certificate',
        body,
      });
      await this.storeCertificate(certificate);
    } finally {
      await client.syncNow();
    }
  }

  /** Overwrites the older of the two copies. A suspended certificate waits for an unlock, which ends the suspension. */
  async syncCertificate(keyPair: KeyPair | undefined): Promise<void> {
    const certificate = this.getCertificate();
    const serverCertificate = this.getServerCertificate();
    if (certificate && this.isSuspended()) {
      if (keyPair?.encPublicKey === certificate.encPublicKey) {
        await this.replaceCertificate(certificate, serverCertificate);
      }
      return;
    }
    if (
      !certificate ||
      getSerialNumber(serverCertificate) ===
        getSerialNumber(this.deviceCertificate)
    ) {
      return;
    }
    await (certificate === this.deviceCertificate
      ? this.replaceCertificate(certificate, serverCertificate)
      : this.storeCertificate(certificate));
  }

  private getServerCertificate(): Certificate | undefined {
    const {encPublicKey, encPrivateKeyWrapped} = this.context.client.getUser();
    return encPublicKey && encPrivateKeyWrapped
      ? {encPublicKey, encPrivateKeyWrapped}
      : undefined;
  }

  private storeCertificate(certificate: Certificate): Promise<void> {
    this.deviceCertificate = certificate;
    return this.context.secureStore.setSecret(
      this.secretName,
      JSON.stringify(certificate),
    );
  }
}
