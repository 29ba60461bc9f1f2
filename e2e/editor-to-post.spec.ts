import { writeFile } from 'node:fs/promises';

import { nearestFrame } from '@svs/edit';
import { makeClip, readFrames } from '@svs/render/testing';

import {
  button,
  clipButton,
  closeTray,
  movePlayheadTo,
  openDraftOf,
  pressTool,
  likenessDb,
  previewAt,
  slider,
  storedEdit,
  tray,
} from './support/editor';
import { expect, test } from './support/fixtures';

const SIZE = { width: 90, height: 160 };
const LEAST_LIKENESS_DB = 30;

/** Colour bars that slide, so that no frame looks like its neighbours. */
const slidingBars = (name, size, across) =>
  makeClip(test.info().outputPath(name), {
    picture: `smptehdbars=s=${size}:r=30,format=rgb24,scroll=h=${across}:v=0.011`,
  });

test('the posted video shows what the preview showed, frame for frame', async ({
  page,
  creator,
  server,
}) => {
  const [tall, wide] = [
    await slidingBars('tall.mp4', '360x640', 0.017),
    await slidingBars('wide.mp4', '640x360', -0.013),
  ];
  await openDraftOf(page, creator, {
    segments: [
      { uri: tall, startMs: 0, endMs: 1800 },
      { uri: wide, startMs: 1000, endMs: 4000 },
    ],
  });
  const choose = async (name) => {
    await tray(page).getByRole('radio', { name, exact: true }).click();
    await expect(tray(page).getByRole('radio', { name, exact: true })).toBeChecked();
  };

  await clipButton(page, 1).tap();
  for (let step = 0; step < 3; step += 1) await slider(page, 'Start of clip 1').press('ArrowRight');
  await pressTool(page, 'Filters');
  await choose('Warm');
  await button(page, 'Apply to all').tap();
  await closeTray(page);

  await button(page, 'Deselect').tap();
  await movePlayheadTo(page, 2000);
  await clipButton(page, 2).tap();
  await pressTool(page, 'Mirror');
  await pressTool(page, 'Speed');
  await choose('2×');
  await closeTray(page);
  await button(page, 'Deselect').tap();

  await button(page, /^Transition after clip 1/).tap();
  await choose('Fade');
  await closeTray(page);

  await movePlayheadTo(page, 0);
  await pressTool(page, 'Effects');
  await choose('Vignette');
  await closeTray(page);
  await button(page, 'Deselect').tap();

  await pressTool(page, 'Text');
  await page.getByLabel('Text on the video').fill('नमस्ते Goa');
  await button(page, 'Done').tap();
  await button(page, 'Deselect').tap();

  expect(await storedEdit(page)).toMatchObject({
    segments: [
      { startMs: 300, filterId: 'warm' },
      { speed: 2, mirror: true, filterId: 'warm' },
    ],
    transitions: [{ id: 'fade' }],
    effects: [{ id: 'vignette' }],
    overlays: [{ text: 'नमस्ते Goa' }],
  });

  const previews = new Map();
  for (const ms of [500, 1000, 1500, 2000, 2500]) previews.set(ms, await previewAt(page, ms, SIZE));

  await button(page, 'Next').tap();
  await page.getByRole('radio', { name: 'Music' }).click();
  const created = page.waitForResponse(
    (reply) => reply.url().endsWith('/videos') && reply.request().method() === 'POST',
  );
  await button(page, 'Post').click();
  const video = await creator.settled((await (await created).json()).id);
  expect(video).toMatchObject({ status: 'live', durationMs: 3000 });
  const file = test.info().outputPath('posted.mp4');
  await writeFile(file, await (await fetch(new URL(video.renditions.p720, server.url))).bytes());
  const posted = await readFrames(file, SIZE);

  for (const [ms, preview] of previews) {
    const likenesses = posted.map((frame) => likenessDb(frame, preview));
    const best = Math.max(...likenesses);
    expect(likenesses.indexOf(best), `the posted frame most like the preview at ${ms} ms`).toBe(
      nearestFrame(ms),
    );
    expect(best, `likeness at ${ms} ms`).toBeGreaterThan(LEAST_LIKENESS_DB);
  }
});
