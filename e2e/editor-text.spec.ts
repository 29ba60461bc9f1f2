import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { makeClip } from '@svs/render/testing';
import sharp from 'sharp';

import {
  button,
  centreOf,
  dragBy,
  movePlayheadTo,
  openDraftOf,
  pressTool,
  storedEdit,
  touchDrag,
} from './support/editor';
import { expect, test } from './support/fixtures';

let folder: string;
let segments;

test.beforeAll(async () => {
  folder = await mkdtemp(path.join(tmpdir(), 'svs-text-'));
  const uri = await makeClip(path.join(folder, 'navy.mp4'), { colour: '0x102040' });
  segments = [{ uri, startMs: 0, endMs: 4000 }];
});
test.afterAll(() => rm(folder, { recursive: true }));

const onStage = (page, name: RegExp) => page.getByTestId('overlay-stage').getByLabel(name);
const storedOverlays = async (page) => (await storedEdit(page)).overlays;
const firstOverlay = (page) => expect.poll(async () => (await storedOverlays(page))[0]);

/** The box around the preview's pink, which nothing but the overlay has, as fractions of it. */
async function pinkBox(page) {
  const shot = sharp(await page.getByTestId('edit-preview').screenshot()).removeAlpha();
  const { data, info } = await shot.raw().toBuffer({ resolveWithObject: true });
  const [xs, ys] = [new Set<number>(), new Set<number>()];
  for (let at = 0; at < data.length; at += 3) {
    if (data[at] < 230 || data[at + 1] > 80 || data[at + 2] < 120) continue;
    xs.add(((at / 3) % info.width) / info.width);
    ys.add(Math.floor(at / 3 / info.width) / info.height);
  }
  if (xs.size === 0) return null;
  const [left, right, top, bottom] = [
    Math.min(...xs),
    Math.max(...xs),
    Math.min(...ys),
    Math.max(...ys),
  ];
  return {
    x: (left + right) / 2,
    y: (top + bottom) / 2,
    width: right - left,
    height: bottom - top,
  };
}

const about = (value: number) => expect.closeTo(value, 1.5);

test('a text is composed in Hindi, styled, and drawn with only the fonts it needs', async ({
  page,
  creator,
}) => {
  const fonts = new Set<string>();
  page.on('request', (request) => fonts.add(/fonts\/([\w-]+)\./.exec(request.url())?.[1]));
  await openDraftOf(page, creator, { segments });
  expect([...fonts].filter(Boolean)).toEqual([]);

  await pressTool(page, 'Text');
  const input = page.getByLabel('Text on the video');
  await expect(input).toBeFocused();
  // As a transliterating keyboard does: the word changes under the caret until it is chosen.
  const keyboard = await page.context().newCDPSession(page);
  for (const text of ['न', 'नम', 'नमस्', 'नमस्ते']) {
    await keyboard.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  }
  await keyboard.send('Input.insertText', { text: 'नमस्ते' });
  await page.keyboard.insertText(' <b> 你');
  await expect(page.getByText('These will show as boxes in the video: 你')).toBeVisible();
  await page.keyboard.press('Backspace');
  await expect(page.getByText('These will show as boxes')).toHaveCount(0);

  for (const [tab, choice] of [
    ['Font', 'Marker'],
    ['Style', 'Pill'],
    ['Colour', 'Pink'],
    ['Motion', 'Pop'],
  ]) {
    await page.getByRole('tab', { name: tab }).click();
    await page.getByRole('radio', { name: choice, exact: true }).click();
  }
  await page.getByRole('tab', { name: 'Size' }).click();
  await page.getByRole('slider', { name: 'Text size' }).press('ArrowRight');
  await button(page, 'Alignment: centre').click();
  await button(page, 'Done').click();

  await firstOverlay(page).toMatchObject({
    text: 'नमस्ते <b>',
    font: 'marker',
    style: 'pill',
    color: '#FF2D95',
    entrance: 'pop',
    align: 'left',
    fontSize: 62,
  });
  await expect.poll(() => pinkBox(page)).toMatchObject({ x: about(0.5), y: about(0.4) });
  expect(fonts).toContain('kalam-devanagari');
  for (const unneeded of ['emoji', 'sans-tamil', 'nastaliq']) expect(fonts).not.toContain(unneeded);

  await onStage(page, /^Text: /).tap();
  await expect(input).toHaveValue('नमस्ते <b>');
  await input.fill(' ');
  await button(page, 'Done').click();
  await expect.poll(() => storedOverlays(page)).toEqual([]);
  await expect.poll(() => pinkBox(page)).toBeNull();
});

test('an overlay is dragged, pinched and turned, each as one step', async ({ page, creator }) => {
  const bar = { kind: 'shape', shape: 'bar', color: '#FF2D95', x: 0.3, y: 0.2, endMs: 2000 };
  await openDraftOf(page, creator, { segments, overlays: [bar] });
  const sticker = onStage(page, /^Sticker: Bar/);
  const card = await page.getByTestId('edit-preview').boundingBox();

  await dragBy(
    sticker,
    { x: 0.2 * card.width + 3, y: 0.2 * card.height },
    {
      async whenMoved() {
        await expect(page.getByTestId('upright-guide')).toBeVisible();
        await expect(page.getByText('Covered in the feed')).toBeVisible();
        await expect.poll(() => pinkBox(page)).toMatchObject({ x: about(0.5) });
        expect((await storedOverlays(page))[0].x).toBe(0.3);
      },
    },
  );
  await firstOverlay(page).toMatchObject({ x: 0.5, y: about(0.4) });
  const dragged = (await storedOverlays(page))[0];

  // Two fingers beside it, which go from level and near to upright and far.
  const { x, y } = await centreOf(page.getByTestId('edit-preview'));
  await touchDrag(
    page,
    [-1, 1].map((side) => ({
      from: { x: x + side * 30, y: y + 100 },
      by: { x: -side * 30, y: side * 120 },
    })),
  );
  await expect.poll(async () => (await storedOverlays(page))[0].scale).toBeGreaterThan(1.5);
  const pinched = (await storedOverlays(page))[0];
  expect(pinched.rotation).toBeGreaterThan(60);
  await expect.poll(async () => (await pinkBox(page)).height).toBeGreaterThan(0.22);

  await button(page, 'Undo').click();
  await firstOverlay(page).toEqual(dragged);

  await sticker.tap();
  const [knob, centre] = [
    await centreOf(page.getByTestId('overlay-knob')),
    await centreOf(sticker),
  ];
  await page.mouse.move(knob.x, knob.y);
  await page.mouse.down();
  await page.mouse.move(2 * knob.x - centre.x, 2 * knob.y - centre.y, { steps: 20 });
  await page.mouse.up();
  await firstOverlay(page).toMatchObject({ scale: expect.closeTo(2, 0.5), rotation: 0, x: 0.5 });

  await sticker.press('ArrowLeft');
  await sticker.press(']');
  await firstOverlay(page).toMatchObject({ x: 0.45, rotation: 15 });

  await movePlayheadTo(page, 2000);
  await expect(sticker).toHaveCount(0);
  await expect.poll(() => pinkBox(page)).toBeNull();
});

test('stickers are picked, typed, recoloured and removed', async ({ page, creator }) => {
  await openDraftOf(page, creator, { segments });
  await pressTool(page, 'Stickers');
  await page.getByRole('tab', { name: 'Shapes' }).click();
  await page.getByRole('radio', { name: 'Violet' }).click();
  await button(page, 'Heart').click();
  await button(page, 'Next colour').click();
  await expect.poll(() => pinkBox(page)).toMatchObject({ x: about(0.5), y: about(0.5) });
  await button(page, 'Remove sticker').click();
  await expect.poll(() => pinkBox(page)).toBeNull();

  await pressTool(page, 'Stickers');
  await page.getByLabel('Or type any emoji').fill('hi');
  await expect(page.getByText('Switch to your emoji keyboard')).toBeVisible();
  await page.getByLabel('Or type any emoji').fill('🙏🏾');
  await expect(onStage(page, /^Sticker: 🙏🏾/)).toBeVisible();
  await button(page, 'Deselect').click();
  await pressTool(page, 'Stickers');
  await expect(page.getByRole('tab', { name: 'Recent' })).toHaveAttribute('aria-selected', 'true');
  await expect(button(page.getByRole('dialog'), '🙏🏾')).toBeVisible();
});
