import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { execa } from 'execa';

import { CAMERA_FEED } from './chromium';

/** What Chromium's fake camera sees: a colourful, moving, upright picture. */
export default async function makeCameraFeed() {
  await mkdir(path.dirname(CAMERA_FEED), { recursive: true });
  const source = 'testsrc2=size=360x640:rate=30:duration=2';
  await execa('ffmpeg', ['-y', '-f', 'lavfi', '-i', source, '-pix_fmt', 'yuv420p', CAMERA_FEED]);
}
