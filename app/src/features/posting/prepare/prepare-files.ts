import type { PostingPorts } from '@svs/api/posting';
import {
  rebaseOnExcerpts,
  renameUris,
  urisOf,
  usedFootage,
  type Edit,
  type Excerpt,
} from '@svs/edit';

import { releaseFiles } from '@/features/drafts/clear-files';
import { fileStore, MissingFileError } from '@/features/media';

import { compressClip } from './compress-clip';
import { cutExcerpts } from './cut-excerpts';

const segmentsOf = (edit: Edit, uri: string) =>
  edit.segments.filter((segment) => segment.uri === uri);

/**
 * Makes the upload small: the used part of each file, compressed if it is heavy. Whatever cannot be
 * cut or compressed, a photo included, goes as it is.
 */
export const prepareFiles: PostingPorts['prepare'] = async ({ edit: original }, signal) => {
  const used = usedFootage(original);
  const excerpts: Excerpt[] = [];
  for (const uri of urisOf(original)) {
    if (signal.aborted) break;
    const stretches = used.filter((stretch) => stretch.uri === uri);
    excerpts.push(
      ...(await cutExcerpts(uri, stretches, segmentsOf(original, uri).length === 0).catch(
        () => [],
      )),
    );
  }
  const cut = rebaseOnExcerpts(original, excerpts);

  const lighter = new Map<string, string>();
  for (const uri of new Set(cut.segments.map((segment) => segment.uri))) {
    if (signal.aborted) break;
    lighter.set(uri, await compressClip(uri, segmentsOf(cut, uri), signal).catch(() => uri));
  }
  const edit = renameUris(cut, (uri) => lighter.get(uri) ?? uri);
  const sent = urisOf(edit);
  await releaseFiles(urisOf(cut).filter((uri) => !sent.includes(uri)));

  const files = await Promise.all(
    sent.map(async (uri) => {
      const size = await fileStore.sizeOf(uri);
      if (size === null) throw new MissingFileError();
      return { uri, size };
    }),
  );
  return { edit, files };
};
