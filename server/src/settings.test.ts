import { X509Certificate } from 'node:crypto';
import { homedir } from 'node:os';

import { expect, it, onTestFinished } from 'vitest';

import { loadTlsIdentity } from './http/tls';
import { banner } from './operator/banner';
import { readSettings } from './settings';
import { createScratch } from './testing/scratch';

it('defaults to loopback, and takes an empty variable as unset', () => {
  expect(readSettings({ PORT: '', HTTPS_PORT: ' 0 ', HOST: 'localhost' })).toMatchObject({
    PORT: 8080,
    HTTPS_PORT: 0,
    HOST: undefined,
  });
});

it('reads values as an env file leaves them', () => {
  const DATABASE_URL = 'postgres://db:5432/svs?user=svs@example';
  expect(
    readSettings({ DATA_DIR: '"~/svs"', PORT: "'81'\r", METRICS_HOST: 'localhost', DATABASE_URL }),
  ).toMatchObject({ DATA_DIR: `${homedir()}/svs`, PORT: 81, METRICS_HOST: '127.0.0.1' });
});

it.each([
  ['PORT', 'eighty'],
  ['HTTPS_PORT', '70000'],
  ['HOST', 'my machine'],
  ['PUBLIC_URL', 'clips.example.in'],
  ['PUBLIC_URL', 'http://clips.example.in'],
  ['PUBLIC_URL', 'https://example.in/clips'],
  ['DATABASE_URL', 'mysql://user:hunter2@db'],
  ['DATABASE_URL', 'postgres://user:12/hunter2@db/svs'],
  ['S3_ACCESS_KEY_ID', 'lacks-its-bucket'],
  ['REVIEW_WORDS_FILE', `${import.meta.filename}/words.txt`],
  ['S3_BUCKET', 'lacks-its-keys'],
  ['TLS_CERT_FILE', 'no/such.pem'],
  ['TLS_KEY_FILE', import.meta.filename],
  ['TRUST_PROXY', 'true'],
  ['RENDER_SLOTS', '-1'],
  ['LOG_LEVEL', 'loud'],
])('a wrong %s (%s) is named, and not repeated', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} `));
  expect(() => readSettings({ [name]: value })).not.toThrow(value);
});

it('certificate files that are not certificates are named', async () => {
  const files = { TLS_CERT_FILE: import.meta.filename, TLS_KEY_FILE: import.meta.filename };
  await expect(loadTlsIdentity(readSettings(files))).rejects.toThrow(/^TLS_CERT_FILE/);
});

it('for a local network, one lasting CA vouches for the address that the QR code gives', async () => {
  const scratch = createScratch();
  onTestFinished(scratch.end);
  const settings = readSettings({ DATA_DIR: scratch.path(), HOST: '192.0.2.7' });
  const { localCa } = await loadTlsIdentity(settings);
  const identity = await loadTlsIdentity(settings);
  const leaf = new X509Certificate(identity.cert);
  expect([leaf.checkIP('192.0.2.7'), leaf.verify(localCa.publicKey)]).toEqual(['192.0.2.7', true]);

  const text = banner(settings, { port: 8080, httpsPort: 8443 }, identity, true);
  expect(text).toContain('https://192.0.2.7:8443/connect?server=https%3A%2F%2F192.0.2.7%3A8443');
  expect(text).toContain(localCa.fingerprint256);
  expect(text).toContain('█');
});
