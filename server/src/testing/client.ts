import { uploadUri } from '@svs/api';

export interface Reply {
  status: number;
  headers: Headers;
  /** Parsed JSON, or else a Buffer. */
  body: any; // eslint-disable-line @typescript-eslint/no-explicit-any
}

export type Client = ReturnType<typeof createClient>;

/** Waits for a condition, never for a duration. Gives the first truthy result. */
export async function until<Result>(what: string, check: () => Result, timeoutMs = 150_000) {
  const deadline = Date.now() + timeoutMs;
  for (let pauseMs = 20; ; pauseMs = Math.min(250, pauseMs * 1.1)) {
    const result = await check();
    if (result) return result as NonNullable<Awaited<Result>>;
    if (Date.now() > deadline) throw new Error(`Gave up waiting for ${what}.`);
    await new Promise((resolve) => setTimeout(resolve, pauseMs));
  }
}

/** Calls a server over real HTTP. A `Uint8Array` body goes as bytes, and anything else as JSON. */
export function createClient(baseUrl: string, accessToken?: string) {
  async function send(method: string, path: string, body?: unknown, headers = {}): Promise<Reply> {
    const isBytes = body instanceof Uint8Array;
    const response = await fetch(new URL(path, baseUrl), {
      method,
      body: isBytes ? (body as Uint8Array<ArrayBuffer>) : JSON.stringify(body),
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        'content-type': isBytes ? 'application/octet-stream' : 'application/json',
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  /** The body of a call that must succeed. */
  async function ok(method: string, path: string, body?: unknown) {
    const reply = await send(method, path, body);
    if (reply.status < 300) return reply.body;
    throw new Error(`${method} ${path} gave ${reply.status}: ${JSON.stringify(reply.body)}`);
  }

  async function upload(bytes: Uint8Array): Promise<string> {
    const { id } = await ok('POST', '/uploads', { size: bytes.length });
    await ok('PUT', `/uploads/${id}/chunk?offset=0`, bytes);
    return id;
  }

  return {
    send,
    ok,
    upload,
    get: (path: string, headers?: object) => send('GET', path, undefined, headers),
    post: (path: string, body?: unknown) => send('POST', path, body),
    put: (path: string, body?: unknown) => send('PUT', path, body),
    patch: (path: string, body?: unknown) => send('PATCH', path, body),
    delete: (path: string, body?: unknown) => send('DELETE', path, body),
    /** Uploads a clip and posts its first three seconds. `details.edit` adds to that edit. */
    postVideo: async (bytes: Uint8Array, details = {}) =>
      ok('POST', '/videos', newPost([await upload(bytes)], details)),
    /** The video, once it is neither uploading nor processing. */
    settled(videoId: string, timeoutMs?: number) {
      const ifSettled = async () => {
        const video = await ok('GET', `/videos/${videoId}`);
        return !['uploading', 'processing'].includes(video.status) && video;
      };
      return until(`video ${videoId} to settle`, ifSettled, timeoutMs);
    },
  };
}

/** The body of `POST /videos` for three seconds of each upload. */
export const newPost = (uploadIds: string[], { edit = {}, ...details } = {}) => ({
  caption: '',
  category: 'music',
  visibility: 'public',
  ...details,
  edit: {
    segments: uploadIds.map((id) => ({ uri: uploadUri(id), startMs: 0, endMs: 3000 })),
    ...edit,
  },
});
