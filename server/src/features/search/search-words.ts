const LONGEST_WORD = 64;

const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*|\p{Extended_Pictographic}/gu;
/** Joiners and variation selectors change how a word is drawn, and keyboards disagree on them. */
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const LATIN_ACCENTS = /(?<=\p{Script=Latin})\p{M}+/gu;
const WRITTEN_WITHOUT_SPACES =
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Thai}\p{Script=Lao}\p{Script=Khmer}\p{Script=Myanmar}]/u;

const wordBreaker = new Intl.Segmenter('und', { granularity: 'word' });

function splitUnspaced(run: string): string[] {
  if (!WRITTEN_WITHOUT_SPACES.test(run)) return [run];
  return Array.from(wordBreaker.segment(run), ({ segment }) => segment);
}

/**
 * The distinct words of a text in any script, folded so that the ways to type a word agree.
 * PostgreSQL's own parser depends on the database's locale, and breaks Indic words at vowel signs.
 */
export function searchWords(text: string): string[] {
  const folded = text
    .normalize('NFKD')
    .replace(INVISIBLE, '')
    .replace(LATIN_ACCENTS, '')
    .toLowerCase()
    .normalize('NFC');
  const words = (folded.match(WORD) ?? []).flatMap(splitUnspaced);
  return [...new Set(words.map((word) => [...word].slice(0, LONGEST_WORD).join('')))];
}
