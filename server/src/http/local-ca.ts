import { randomBytes, X509Certificate as ParsedCertificate } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { isIP } from 'node:net';
import { hostname } from 'node:os';
import path from 'node:path';

import * as x509 from '@peculiar/x509';

import { writeDurably } from '../storage/durable-files';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DAY_MS = 24 * 60 * 60 * 1000;
const CA_DAYS = 3650;
/** iOS refuses a server certificate that lasts more than 825 days. */
const SERVER_DAYS = 397;

const newKeys = () => crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
const keyAsPem = async (key: CryptoKey) =>
  x509.PemConverter.encode(await crypto.subtle.exportKey('pkcs8', key), 'PRIVATE KEY');

/** Backdated by a day, for phones whose clocks run behind. */
const validFor = (days: number) => ({
  serialNumber: `01${randomBytes(15).toString('hex')}`,
  notBefore: new Date(Date.now() - DAY_MS),
  notAfter: new Date(Date.now() + days * DAY_MS),
  signingAlgorithm: ALGORITHM,
});

async function createCa(): Promise<string> {
  const keys = await newKeys();
  const { keyCertSign, cRLSign } = x509.KeyUsageFlags;
  const certificate = await x509.X509CertificateGenerator.createSelfSigned({
    ...validFor(CA_DAYS),
    name: [{ CN: [`Short Video Sharing on ${hostname().slice(0, 40)}`] }],
    keys,
    extensions: [
      new x509.BasicConstraintsExtension(true, 0, true),
      new x509.KeyUsagesExtension(keyCertSign | cRLSign, true),
      await x509.SubjectKeyIdentifierExtension.create(keys.publicKey),
    ],
  });
  return `${certificate.toString('pem')}\n${await keyAsPem(keys.privateKey)}\n`;
}

/** The certificate and its key share one file, so that they can never be out of step. */
async function loadCa(folder: string) {
  const file = path.join(folder, 'ca-with-key.pem');
  if (!existsSync(file)) {
    const created = await createCa();
    await writeDurably(file, (draft) => writeFile(draft, created, { mode: 0o600 }));
  }
  const [certificateDer, keyDer] = x509.PemConverter.decode(readFileSync(file, 'utf8'));
  if (!certificateDer || !keyDer) throw new Error(`${file} is damaged.`);
  const certificate = new x509.X509Certificate(certificateDer);
  await writeFile(path.join(folder, 'ca.crt'), `${certificate.toString('pem')}\n`);
  return {
    certificate,
    key: await crypto.subtle.importKey('pkcs8', keyDer, ALGORITHM, false, ['sign']),
  };
}

/** A fresh server certificate for these names and addresses, from the CA kept in `folder`. */
export async function issueLocalCertificate(folder: string, names: string[]) {
  const ca = await loadCa(folder);
  const keys = await newKeys();
  const certificate = await x509.X509CertificateGenerator.create({
    ...validFor(SERVER_DAYS),
    subject: 'CN=Short Video Sharing server',
    issuer: ca.certificate.subjectName,
    publicKey: keys.publicKey,
    signingKey: ca.key,
    extensions: [
      new x509.BasicConstraintsExtension(false, undefined, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature, true),
      new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]),
      new x509.SubjectAlternativeNameExtension(
        names.map((value) => ({ type: isIP(value) ? x509.IP : x509.DNS, value }) as const),
      ),
      await x509.AuthorityKeyIdentifierExtension.create(ca.certificate.publicKey),
    ],
  });
  return {
    cert: certificate.toString('pem'),
    key: await keyAsPem(keys.privateKey),
    localCa: new ParsedCertificate(ca.certificate.toString('pem')),
  };
}
