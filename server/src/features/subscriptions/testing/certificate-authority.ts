import { generateKeyPairSync, X509Certificate } from 'node:crypto';
import { SignJWT } from 'jose';
import jsrsasign from 'jsrsasign';

const LEAF_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const CA_EXTENSION = { extname: 'basicConstraints', cA: true, critical: true };

function createCertificate(name, extensions, issuer?) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const pem = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey.export({ type: 'spki', format: 'pem' }),
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: (issuer?.privateKey ?? privateKey).export({ type: 'pkcs8', format: 'pem' }),
  }).getPEM();
  return { name, privateKey, der: new X509Certificate(pem).raw };
}

/** Creates a chain of three certificates with the extensions that Apple's verifier requires. */
export function createCertificateAuthority() {
  const root = createCertificate('Test Root', [CA_EXTENSION]);
  const intermediate = createCertificate(
    'Test Intermediate',
    [CA_EXTENSION, { extname: INTERMEDIATE_OID, extn: '0500' }],
    root,
  );
  const leaf = createCertificate('Test Leaf', [{ extname: LEAF_OID, extn: '0500' }], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));

  return {
    rootCertificate: root.der,
    signPayload: (payload) =>
      new SignJWT({ signedDate: Date.now(), ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}
