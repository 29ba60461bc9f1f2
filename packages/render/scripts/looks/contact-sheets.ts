// Draws docs/images/looks-*.jpg from the catalogue, with the kernels that render posted videos.

import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { FRAME_HEIGHT, FRAME_WIDTH, framePlan } from '@svs/edit';
import sharp, { type OverlayOptions } from 'sharp';

import { openCompositor } from '../../src/kernels';
import { setup } from '../build-kernels';
import { rgbaOfFrame } from './colour-planes';
import { LOOK_SAMPLES, SAMPLE_CONTEXT, sampleFootage, type LookSample } from './look-samples';

const FOLDER = path.join(import.meta.dirname, '../../../../docs/images');
const LABEL_HEIGHT = 24;
const GAP = 8;
/** Which of a sample's frames to show, how wide, and how many looks to a row. */
const LAYOUTS = {
  filter: { moments: [0], width: 108, columns: 11 },
  transition: { moments: [0, 1, 2], width: 68, columns: 6 },
  effect: { moments: [0], width: 135, columns: 9 },
};

await setup();
const compositor = await openCompositor({ overlays: [] });

async function thumbnail({ edit }: LookSample, frame: number, width: number): Promise<Buffer> {
  const plan = framePlan(edit, SAMPLE_CONTEXT, frame);
  const size = { width: FRAME_WIDTH, height: FRAME_HEIGHT };
  const rgba = rgbaOfFrame({ ...size, data: compositor.draw(plan, await sampleFootage(plan)) });
  return sharp(rgba, { raw: { ...size, channels: 4 } })
    .resize(width)
    .png()
    .toBuffer();
}

const label = (text: string, width: number) =>
  Buffer.from(
    `<svg width="${width}" height="${LABEL_HEIGHT}"><text x="50%" y="16" text-anchor="middle"
      font-family="sans-serif" font-size="13" fill="white">${text}</text></svg>`,
  );

await mkdir(FOLDER, { recursive: true });
for (const [kind, { moments, width, columns }] of Object.entries(LAYOUTS)) {
  const samples = LOOK_SAMPLES.filter((sample) => sample.kind === kind);
  const height = Math.round((width * FRAME_HEIGHT) / FRAME_WIDTH);
  const cell = { width: width * moments.length + GAP, height: height + LABEL_HEIGHT + GAP };
  const parts: OverlayOptions[] = [];
  for (const [index, sample] of samples.entries()) {
    const left = GAP + (index % columns) * cell.width;
    const top = GAP + Math.floor(index / columns) * cell.height;
    for (const [place, moment] of moments.entries()) {
      const input = await thumbnail(sample, sample.frames[moment]!, width);
      parts.push({ input, left: left + place * width, top });
    }
    parts.push({ input: label(sample.look.name, cell.width - GAP), left, top: top + height });
  }
  const rows = Math.ceil(samples.length / columns);
  const sheet = { width: GAP + columns * cell.width, height: GAP + rows * cell.height };
  await sharp({ create: { ...sheet, channels: 3, background: '#111' } })
    .composite(parts)
    .jpeg({ quality: 80, mozjpeg: true })
    .toFile(path.join(FOLDER, `looks-${kind}s.jpg`));
}
