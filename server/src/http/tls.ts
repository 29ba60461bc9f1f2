import type { X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { hostname, networkInterfaces } from 'node:os';
import path from 'node:path';
import { createSecureContext } from 'node:tls';

import { OperatorError } from '../operator/operator-error';
import type { Settings } from '../settings';

export interface TlsIdentity {
  cert: string;
  key: string;
  /** The CA that devices must trust, unless the operator brought a certificate. */
  localCa?: X509Certificate;
}

const VIRTUAL_INTERFACE = /^(docker|br-|veth|virbr|vmnet|vboxnet|bridge|utun|tun)/;

/** This machine's IPv4 addresses, with the one that a phone is likeliest to reach first. */
export function lanAddresses(): string[] {
  return Object.entries(networkInterfaces())
    .sort(([a], [b]) => Number(VIRTUAL_INTERFACE.test(a)) - Number(VIRTUAL_INTERFACE.test(b)))
    .flatMap(([, addresses = []]) => addresses)
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

async function readCertificateFiles(certFile: string, keyFile: string): Promise<TlsIdentity> {
  try {
    const identity = {
      cert: await readFile(certFile, 'utf8'),
      key: await readFile(keyFile, 'utf8'),
    };
    createSecureContext(identity);
    if (!identity.cert || !identity.key) throw new Error('a file is empty');
    return identity;
  } catch (error) {
    throw new OperatorError(
      `TLS_CERT_FILE and TLS_KEY_FILE must be a PEM certificate and its key: ${(error as Error).message}.`,
    );
  }
}

export async function loadTlsIdentity(settings: Settings): Promise<TlsIdentity> {
  const { TLS_CERT_FILE, TLS_KEY_FILE, DATA_DIR, PUBLIC_URL, HOST } = settings;
  if (TLS_CERT_FILE && TLS_KEY_FILE) return readCertificateFiles(TLS_CERT_FILE, TLS_KEY_FILE);

  const names = new Set([
    // 10.0.2.2 is this machine as the Android emulator sees it.
    ...['localhost', '127.0.0.1', '::1', '10.0.2.2', ...lanAddresses()],
    ...(/^[a-z\d][a-z\d.-]*$/i.test(hostname()) ? [hostname()] : []),
    ...(HOST && !listensEverywhere(HOST) ? [HOST] : []),
    ...(PUBLIC_URL ? [new URL(PUBLIC_URL).hostname.replace(/[[\]]/g, '')] : []),
  ]);
  const { issueLocalCertificate } = await import('./local-ca');
  return issueLocalCertificate(path.join(DATA_DIR, 'tls'), [...names]);
}

export const listensEverywhere = (host: string): boolean => host === '0.0.0.0' || host === '::';
