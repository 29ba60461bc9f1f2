/**
 * Indic scripts need combining marks, and join letters with U+200C and U+200D. A tag starts with a
 * letter or digit, which keeps out the keycap emoji "#️⃣". The first group skips the "#" of an
 * address or an HTML entity.
 */
const HASHTAG =
  /(https?:\/\/\S+|&#\d+;)|[#＃]([\p{L}\p{N}_](?:[\p{L}\p{N}\p{M}_]|[\u200c\u200d](?=[\p{L}\p{M}]))*)/gu;

/** The form in which tags are stored and compared: "#Dance" and "dance" are one tag. */
export const normalizeHashtag = (tag: string): string =>
  tag
    .normalize('NFKC')
    .trim()
    .replace(/^#|[\u200c\u200d\ufe0f]/g, '')
    .toLowerCase();

export interface CaptionPart {
  text: string;
  /** The normalized tag, where this part is one. */
  hashtag?: string;
}

/** Splits a caption for highlighting. The parts' texts join to give the caption back. */
export function captionParts(caption: string): CaptionPart[] {
  const parts: CaptionPart[] = [];
  let done = 0;
  for (const { 0: text, 2: tag, index } of caption.matchAll(HASHTAG)) {
    if (tag === undefined) continue;
    if (index > done) parts.push({ text: caption.slice(done, index) });
    parts.push({ text, hashtag: normalizeHashtag(tag) });
    done = index + text.length;
  }
  if (done < caption.length) parts.push({ text: caption.slice(done) });
  return parts;
}

export const hashtagsIn = (caption: string): string[] => [
  ...new Set(captionParts(caption).flatMap((part) => part.hashtag ?? [])),
];
