import {webcrypto} from 'node:crypto';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';

const ALGORITHM = {name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256'};
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const ASN1_NULL = new Uint8Array([5, 0]);

async function issueCertificate(
  subject: string,
  extensions: Extension[],
  issuer?: {subject: string; privateKey: webcrypto.CryptoKey},
) {
  const {publicKey, privateKey} = await webcrypto.subtle.generateKey(
    ALGORITHM,
    true,
    ['sign', 'verify'],
  );
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    signingAlgorithm: ALGORITHM,
    signingKey: issuer?.privateKey ?? privateKey,
    publicKey,
    extensions,
  });
  return {subject, privateKey, der: Buffer.from(certificate.rawData)};
}

/** Signs payloads as the App Store does, under a new root certificate. */
export async function createAppleSigner() {
  const isAuthority = new BasicConstraintsExtension(true);
  const root = await issueCertificate('CN=Root', [isAuthority]);
  const intermediate = await issueCertificate(
    'CN=Intermediate',
    [isAuthority, new Extension(INTERMEDIATE_OID, false, ASN1_NULL)],
    root,
  );
  const leaf = await issueCertificate(
    'CN=Leaf',
    [new Extension(LEAF_OID, false, ASN1_NULL)],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({der}) => der.toString('base64'));

  async function signPayload(payload: object) {
    const input = [{alg: 'ES256', x5c}, payload]
      .map(part => Buffer.from(JSON.stringify(part)).toString('base64url'))
      .join('.');
    const signature = await webcrypto.subtle.sign(
      ALGORITHM,
      leaf.privateKey,
      Buffer.from(input),
    );
    return `${input}.${Buffer.from(signature).toString('base64url')}`;
  }

  return {rootCertificate: root.der, signPayload};
}
