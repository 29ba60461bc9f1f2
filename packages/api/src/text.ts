import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/** The longest emoji takes 15 code units, so this stops only piled-up combining marks. */
const MOST_CODE_UNITS_PER_CHARACTER = 16;
/** Control characters but tab and newline, and halves of surrogate pairs: none can be stored. */
const UNSTORABLE = /(?![\t\n])[\p{Cc}\p{Cs}]/gu;

export const tidyText = (text: string): string =>
  text.replace(UNSTORABLE, '').normalize('NFC').trim();

/** Counts what a reader sees as characters: "नमस्ते" is 3, and a family emoji is 1. */
export const characterCount = (text: string): number => countGraphemes(tidyText(text));

/** Free text that a user typed, such as a caption, a comment or a bio. `name` starts the message. */
export function typedText(name: string, mostCharacters: number) {
  const error = `${name} can be at most ${mostCharacters} characters.`;
  return z
    .string()
    .max(mostCharacters * MOST_CODE_UNITS_PER_CHARACTER, { error, abort: true })
    .overwrite(tidyText)
    .refine((text) => countGraphemes(text) <= mostCharacters, error);
}
