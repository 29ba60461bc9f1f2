import { readFile } from 'node:fs/promises';
import type { Readable } from 'node:stream';

import { NotFound, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';

import { errorCodeOf } from '../db/database';
import { OperatorError } from '../operator/operator-error';
import type { Settings } from '../settings';
import type { Storage } from './storage';

export async function openS3Storage(settings: Settings): Promise<Storage> {
  // The warning is about later releases of the SDK. This one is pinned because it runs on Node 20.
  process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';
  const Bucket = settings.S3_BUCKET;
  const client = new S3({
    endpoint: settings.S3_ENDPOINT,
    forcePathStyle: settings.S3_ENDPOINT !== undefined,
    // With these three given, the SDK never looks to the machine or its metadata service for them.
    region: settings.S3_REGION,
    defaultsMode: 'standard',
    credentials: {
      accessKeyId: settings.S3_ACCESS_KEY_ID ?? '',
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY ?? '',
    },
    // Many compatible stores refuse the checksum headers that the SDK adds by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // Each viewer holds a socket for as long as their download lasts, and the default is 50.
    requestHandler: {
      socketTimeout: 60_000,
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });

  await client.headBucket({ Bucket }).catch((error: Error & Partial<NotFound>) => {
    const status = error.$metadata?.httpStatusCode;
    const reason = errorCodeOf(error) ?? (status ? `status ${status}` : error.message);
    throw new OperatorError(
      `S3_BUCKET cannot be opened (${reason}). Check that it exists, and S3_ENDPOINT, S3_REGION and the two keys.`,
    );
  });

  async function* keysUnder(Prefix: string): AsyncGenerator<string> {
    for await (const page of paginateListObjectsV2({ client }, { Bucket, Prefix })) {
      for (const { Key } of page.Contents ?? []) if (Key && !Key.endsWith('/')) yield Key;
    }
  }

  const put = async (Key: string, Body: Uint8Array) =>
    void (await client.putObject({ Bucket, Key, Body }));

  return {
    put,
    // No stored file exceeds some tens of megabytes, and the SDK cannot retry a stream.
    putFile: async (key, file) => put(key, await readFile(file)),
    async size(Key) {
      try {
        return (await client.headObject({ Bucket, Key })).ContentLength ?? null;
      } catch (error) {
        if (error instanceof NotFound) return null;
        throw error;
      }
    },
    async read(Key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      return (await client.getObject({ Bucket, Key, Range })).Body as Readable;
    },
    async remove(key) {
      for await (const Key of keysUnder(`${key}/`)) await client.deleteObject({ Bucket, Key });
      await client.deleteObject({ Bucket, Key: key });
    },
    keys: () => keysUnder(''),
  };
}
