import type { Chunk } from '@svs/api/posting';

import { fileStore } from '@/features/media';
import { api } from '@/features/session';

export async function putChunk(
  path: string,
  { uri, offset, length, signal, onProgress }: Chunk,
): Promise<number> {
  const file = await fileStore.open(uri);
  const { data } = await api.put<{ offset: number }>(
    path,
    new Blob([await file.read(offset, offset + length)]),
    {
      headers: { 'Content-Type': 'application/octet-stream' },
      // A slow chunk is fine. The caller ends one that has stalled.
      timeout: 0,
      signal,
      onUploadProgress: ({ loaded }) => onProgress(loaded),
    },
  );
  return data.offset;
}
