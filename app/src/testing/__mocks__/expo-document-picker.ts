import { File, Paths } from 'expo-file-system';

let next: { name: string; bytes: Uint8Array; size?: number } | null = null;

/** The file that the user will choose next. Without one they back out. */
export const offerDocument = (document: typeof next) => void (next = document);

export async function getDocumentAsync() {
  if (next === null) return { canceled: true, assets: null };
  const { name, bytes, size = bytes.length } = next;
  next = null;
  const copy = new File(Paths.cache, `picked-${Math.random().toString(36).slice(2)}`);
  copy.write(bytes);
  return { canceled: false, assets: [{ name, size, uri: copy.uri, lastModified: 0 }] };
}
