import { accessSync, constants, statSync } from 'node:fs';
import { isIP } from 'node:net';
import { availableParallelism, homedir } from 'node:os';
import path from 'node:path';
import { z } from 'zod';

import { OperatorError } from './operator/operator-error';

function wholeNumber(least: number, most: number) {
  const error = `must be a whole number from ${least} to ${most}`;
  return z
    .string()
    .regex(/^\d+$/, error)
    .transform(Number)
    .pipe(z.number().min(least, error).max(most, error));
}

const port = wholeNumber(0, 65535);
const ipAddress = z.string().refine(isIP, 'must be an IP address, such as 0.0.0.0');
const localhostAsUnset = (host: unknown) => (host === 'localhost' ? undefined : host);

/** Only a shell expands `~`. A service file or an env file passes it on as it is. */
const fullPath = (typed: string) => path.resolve(typed.replace(/^~(?=\/|$)/, homedir));

function isReadableFile(file: string): boolean {
  try {
    accessSync(file, constants.R_OK);
    return statSync(file).isFile();
  } catch {
    return false;
  }
}

const existingFile = z
  .string()
  .transform(fullPath)
  .refine(isReadableFile, 'must name a file that this user can read');
const webAddress = z.url({
  protocol: /^https?$/,
  error: 'must be a whole address, with https:// in front',
  abort: true,
});

const isLoopback = (url: URL) => ['localhost', '127.0.0.1', '[::1]'].includes(url.hostname);
const secureAddress = webAddress.refine((url) => /^https:/i.test(url) || isLoopback(new URL(url)), {
  error: 'must start with https://',
  abort: true,
});

function isAddressOrRange(text: string): boolean {
  const [, address = '', bits = '1'] = /^([^/]+)(?:\/(\d+))?$/.exec(text) ?? [];
  const family = isIP(address);
  return family !== 0 && Number(bits) > 0 && Number(bits) <= (family === 4 ? 32 : 128);
}

/** As `openssl rand -base64` often gives. Read as it stands, the user's name would be the host. */
const PASSWORD_CUT_SHORT = /^\w+:\/\/[^@/:]*:[^@?]*[/#][^?]*@/;

/** One render keeps about four cores busy. */
const DEFAULT_RENDER_SLOTS = Math.max(1, Math.floor(availableParallelism() / 4));

const settingsSchema = z.object({
  PORT: port.default(8080),
  HTTPS_PORT: port.default(8443),
  HOST: z.preprocess(localhostAsUnset, ipAddress.optional()),
  DATA_DIR: z.string().default('data').transform(fullPath),
  PUBLIC_URL: secureAddress
    .refine((url) => new URL(url).pathname === '/', 'must have no path')
    .transform((url) => new URL(url).origin)
    .optional(),
  TLS_CERT_FILE: existingFile.optional(),
  TLS_KEY_FILE: existingFile.optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .refine((list) => list.every(isAddressOrRange), 'must list IP addresses or CIDR ranges')
    .optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .refine(
      (url) => !PASSWORD_CUT_SHORT.test(url),
      'needs the / or # in its password written as %2F or %23',
    )
    .optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: webAddress.optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  RENDER_SLOTS: wholeNumber(0, 64).default(DEFAULT_RENDER_SLOTS),
  METRICS_PORT: port.optional(),
  METRICS_HOST: z.preprocess(localhostAsUnset, ipAddress.default('127.0.0.1')),
  REVIEW_WORDS_FILE: existingFile.optional(),
  GOOGLE_CLIENT_ID: z.string().optional(),
  GOOGLE_SIGN_IN_URL: secureAddress.default('https://accounts.google.com/o/oauth2/v2/auth'),
  GOOGLE_KEYS_URL: secureAddress.default('https://www.googleapis.com/oauth2/v3/certs'),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(
      z.enum(
        ['debug', 'info', 'warn', 'error', 'silent'],
        'must be debug, info, warn, error or silent',
      ),
    )
    .default('info'),
});

export type Settings = z.output<typeof settingsSchema>;
export const SETTING_NAMES = Object.keys(settingsSchema.shape);

const NEEDS: [keyof Settings, keyof Settings][] = [
  ['TLS_CERT_FILE', 'TLS_KEY_FILE'],
  ['TLS_KEY_FILE', 'TLS_CERT_FILE'],
  ['S3_ENDPOINT', 'S3_BUCKET'],
  ['S3_ACCESS_KEY_ID', 'S3_BUCKET'],
  ['S3_BUCKET', 'S3_ACCESS_KEY_ID'],
  ['S3_BUCKET', 'S3_SECRET_ACCESS_KEY'],
];

/** `docker run --env-file` keeps the quotes that a shell would take off. */
const unquoted = (value = '') => value.trim().replace(/^(["'])(.*)\1$/, '$2');

/** An empty variable counts as unset. Messages never repeat a value, which may hold a password. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = SETTING_NAMES.map((name) => [name, unquoted(environment[name]) || undefined]);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const lines = error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}.`);
    throw new OperatorError(lines.join('\n'));
  }
  for (const [name, needed] of NEEDS) {
    if (data[name] && !data[needed]) throw new OperatorError(`${name} needs ${needed} as well.`);
  }
  return data;
}
