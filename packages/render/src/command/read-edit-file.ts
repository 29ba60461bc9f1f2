import { editSchema, type Edit } from '@svs/edit';
import { readFile } from 'node:fs/promises';
import { z } from 'zod';

import { RenderRefusal } from '../render-refusal';

async function readJson(file: string): Promise<unknown> {
  const bytes = await readFile(file).catch((error: NodeJS.ErrnoException) => {
    const reason = error.code === 'ENOENT' ? 'there is no such file' : error.message;
    throw new RenderRefusal(`Cannot read ${file}: ${reason}.`);
  });
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new RenderRefusal(`${file} is not UTF-8 text. Save it as UTF-8.`);
  }
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new RenderRefusal(`${file} is not valid JSON: ${(error as Error).message}`);
  }
}

export async function readEditFile(file: string): Promise<Edit> {
  const parsed = editSchema.safeParse(await readJson(file));
  if (parsed.success) return parsed.data;
  const { path, message } = parsed.error.issues[0]!;
  throw new RenderRefusal([file, z.core.toDotPath(path), message].filter(Boolean).join(': '));
}
