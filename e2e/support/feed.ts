import path from 'node:path';

import { expect } from '@playwright/test';
import { execa } from 'execa';

import { startRealServer } from './real-server';

/** The real server, with `counts` videos in each category, all showing the files in `media`. */
export async function startSeededServer(dataDir: string, media: string, plan, env = {}) {
  const seeder = path.resolve('e2e/support/seed-videos.ts');
  await execa(process.execPath, ['--import', 'tsx', seeder, dataDir, media, JSON.stringify(plan)]);
  return startRealServer({ env: { DATA_DIR: dataDir, ...env } });
}

export const pageInView = (page) => page.getByTestId('page-in-view').filter({ visible: true });

export const railButton = (page, name) => pageInView(page).getByRole('button', { name });

/** Waits for the video in view to be playing, and gives its address. */
export async function playingVideo(page): Promise<string> {
  const video = pageInView(page).locator('video');
  await expect
    .poll(() => video.evaluate((each) => !each.paused && each.currentTime > 0))
    .toBe(true);
  return video.evaluate((each) => each.currentSrc);
}

/** Waits for the video in view to be heard: under way, not muted, and with sound decoded. */
export async function expectSound(page) {
  const isHeard = (video) =>
    !video.paused &&
    video.currentTime > 0.5 &&
    !video.muted &&
    video.webkitAudioDecodedByteCount > 0;
  await expect.poll(() => pageInView(page).locator('video').evaluate(isHeard)).toBe(true);
}

/**
 * Opens an address and waits for a video to start there. Chromium takes every locator and
 * `evaluate` for a touch, which would allow sound, so the page itself tells of the start.
 */
export async function openUntouched(page, address: string) {
  await page.addInitScript(`addEventListener('playing', () => console.log('playing'), true)`);
  const started = page.waitForEvent('console', (message) => message.text() === 'playing');
  await page.goto(address);
  await started;
}

/** Drags up through the middle of the screen, and waits for the next page to come to rest. */
export async function swipeUp(page) {
  const before = await pageInView(page).elementHandle();
  await page.mouse.move(160, 520);
  await page.mouse.down();
  await page.mouse.move(160, 180, { steps: 4 });
  await page.mouse.up();
  await page.waitForFunction((slot) => slot.dataset.testid === undefined, before);
  await expect.poll(async () => (await pageInView(page).boundingBox()).y).toBe(0);
}

/** The addresses of the videos that are loaded far enough to start at once. */
export const readyVideos = (page): Promise<string[]> =>
  page
    .locator('video')
    .evaluateAll((all) =>
      all.filter((each) => each.readyState >= 3).map((each) => each.currentSrc),
    );
