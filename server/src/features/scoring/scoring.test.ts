import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp from 'sharp';
import { describe, expect, it, onTestFinished } from 'vitest';

import { isBlurred, loadNudityModel } from './nudity-model';
import { createPictureScore } from './picture-score';
import { loadWordCheck } from './words';

describe('words', async () => {
  const hasReviewWords = await loadWordCheck();

  it.each([
    'Harshit, Dikshit, Rakshit, Kshitij, Akshita and Ishita',
    'Shital, Shitala, Pornima, Fagun, Titu, Anal Roy, Abeed, Chinki, Saxena, Dikshita, Hardik',
    'A chef-cum-vlogger from Assam and Cumbum, on a classic pass',
    'Shuttle cock, peacock, cocktail, grapes, therapist, Sussex, tit for tat',
    'नमस्ते दुनिया, लंदन से',
  ])('let "%s" pass', (text) => expect(hasReviewWords(text)).toBe(false));

  it.each([
    'FUCK off',
    'fuuucking hell',
    '#porn',
    'you b1tch!',
    'motherfucker',
    'तू चूतिया है',
    'Bhenchod.',
  ])('catch "%s"', (text) => expect(hasReviewWords(text)).toBe(true));

  it.each(['utf8', 'utf16le'])(
    "take an operator's list in %s, by whole words",
    async (encoding) => {
      const folder = mkdtempSync(path.join(tmpdir(), 'svs-words-'));
      onTestFinished(() => rmSync(folder, { recursive: true }));
      const file = path.join(folder, 'words.txt');
      writeFileSync(file, '\ufeff# ours\r\n Easy Money \r\n\r\nसट्टा\r\n#Satta', encoding);
      const check = await loadWordCheck(file);
      expect(['easy  money!', 'आज का सट्टा', 'SATTA'].map(check)).toEqual([true, true, true]);
      expect(['money is easy', 'sattari', 'ours'].map(check)).toEqual([false, false, false]);
    },
  );
});

describe("a picture's score", () => {
  /** Twenty seconds of one clip, whose half-second samples score as given or else 0.1. */
  async function scoreOf(doubtful: Record<number, number>) {
    let scored = 0;
    const picture = createPictureScore(async ([index]) => (scored++, doubtful[index] ?? 0.1));
    for (let index = 0; index < 40; index++) {
      picture.add({ videoMs: index * 500, segmentIndex: 0, rgb: Uint8Array.of(index) });
    }
    return { score: await picture.result(), scored };
  }

  it('costs a frame every two seconds while nothing is doubtful', async () => {
    expect(await scoreOf({})).toEqual({ score: 0.1, scored: 11 });
  });

  it('needs frames to agree', async () => {
    expect((await scoreOf({ 8: 0.99 })).score).toBe(0.1);
    expect((await scoreOf({ 7: 0.9, 8: 0.9 })).score).toBe(0.5);
  });

  it('finds two seconds wherever they lie', async () => {
    for (let start = 0; start <= 36; start++) {
      const run = Object.fromEntries([0, 1, 2, 3].map((step) => [start + step, 0.9]));
      expect((await scoreOf(run)).score).toBe(0.9);
    }
  });
});

it('the real model passes harmless frames, and tells a blurred one from a sharp one', async () => {
  const circles = ['#e63', '#3a7', '#36c', '#fc3'].map(
    (fill, n) => `<circle cx="${40 + n * 48}" cy="${50 + n * 40}" r="38" fill="${fill}"/>`,
  );
  const svg = `<svg width="224" height="224">${circles.join('')}</svg>`;
  const frame = (blur) => sharp(Buffer.from(svg)).flatten().blur(blur).raw().toBuffer();
  const [crisp, soft] = [await frame(false), await frame(4)];
  expect([isBlurred(crisp), isBlurred(soft)]).toEqual([false, true]);

  const scoreFrame = await loadNudityModel();
  const scores = [await scoreFrame(new Uint8Array(crisp)), await scoreFrame(new Uint8Array(soft))];
  expect(scores[0]).not.toBe(scores[1]);
  expect(Math.max(...scores)).toBeLessThan(0.5);
});
