import { expect } from '@playwright/test';
import { writeFile } from 'node:fs/promises';

export const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });

/** The tiles of the camera's clip strip. Each is named like "Clip 2, 4.0s". */
export const stripClips = (page) => button(page, /^Clip \d+, [\d.]+s$/);

/** With no time between down and up, so that a busy machine cannot turn it into a hold. */
export async function tapShutter(page, label = 'Record') {
  await expect(button(page, label)).toBeEnabled();
  await button(page, label).dispatchEvent('click');
}

/** Opens the camera on a new draft, and waits for the picture. */
export async function openCamera(page) {
  await page.goto('/camera');
  await expect(button(page, 'Record')).toBeEnabled();
}

/**
 * Records until the video's running total reaches a number of whole seconds, and waits for the clip
 * to be in the draft. The page stops the take itself, so it overshoots by a few frames at most.
 */
export async function recordUntil(page, totalSeconds) {
  const clipsBefore = await stripClips(page).count();
  await tapShutter(page);
  await page.waitForFunction(
    (wanted) => {
      const seconds = document.querySelector('[aria-label="Seconds used"]').ariaValueNow;
      const stop = document.querySelector('[aria-label="Stop recording"]');
      if (!stop || Number(seconds) < wanted) return false;
      stop.click();
      return true;
    },
    totalSeconds,
    { polling: 20, timeout: 150_000 },
  );
  await expect(stripClips(page)).toHaveCount(clipsBefore + 1);
  await expect(button(page, 'Record')).toBeVisible();
}

/** Picks files, given as paths or `{ name, mimeType, buffer }`, and waits for them to be taken in. */
export async function importFiles(page, files, { usable = files.length } = {}) {
  const clipsBefore = await stripClips(page).count();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Import from gallery').click();
  await (await chooser).setFiles(files);
  await expect(stripClips(page)).toHaveCount(clipsBefore + usable);
}

/** Presses Next, and gives the draft's id. */
export async function goOnToEditor(page) {
  await button(page, 'Next').click();
  await expect(page).toHaveURL(/\/editor\//);
  return new URL(page.url()).pathname.split('/').at(-1);
}

/** The draft that the camera or the editor has open, as it is stored. */
export const storedDraft = (page) =>
  page.evaluate(() => {
    const id =
      new URLSearchParams(location.search).get('draft') ?? location.pathname.split('/').at(-1);
    const key = Object.keys(localStorage).find(
      (name) => name.startsWith('draft:') && name.endsWith(id),
    );
    return key && JSON.parse(localStorage.getItem(key));
  });

/** Copies one of the app's own files out of the browser. */
export async function saveKeptFile(page, uri, file) {
  const dataUrl = await page.evaluate(async (key) => {
    const done = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('media'));
    const blob = await done(database.transaction('files').objectStore('files').get(key));
    const reader = new FileReader();
    reader.readAsDataURL(blob);
    await new Promise((resolve) => (reader.onload = resolve));
    return reader.result;
  }, uri);
  await writeFile(file, dataUrl.slice(dataUrl.lastIndexOf(',') + 1), 'base64');
  return file;
}
