import { writeFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { button } from './camera';

/** From the editor to the Publish screen, with a category chosen. */
export async function goOnToPublish(page) {
  await button(page, 'Next').click();
  await page.getByRole('radio', { name: 'Lifestyle' }).click();
}

export async function pressPost(page) {
  await button(page, 'Post').click();
  await expect(page).toHaveURL(/\/profile$/);
}

export const expectLiveTile = (page) =>
  expect(page.getByRole('link', { name: /Live/ })).toBeVisible({ timeout: 180_000 });

/** Saves a rendition of the creator's newest video, which must be public. */
export async function downloadNewest(creator, file: string, rendition = 'p360') {
  const [video] = (await creator.call('GET', '/videos')).items;
  await writeFile(
    file,
    Buffer.from(await (await fetch(video.renditions[rendition])).arrayBuffer()),
  );
  return file;
}
