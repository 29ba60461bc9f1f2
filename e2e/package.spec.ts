import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, test } from '@playwright/test';
import { makeClip } from '@svs/render/testing';
import { execa } from 'execa';

import { openDraftOf } from './support/editor';
import { newPerson, signInAs } from './support/people';
import { expectLiveTile, goOnToPublish, pressPost } from './support/posting';
import { startRealServer } from './support/real-server';

test('the packed tarball, installed elsewhere, runs the main job', async ({ browser }) => {
  test.slow();
  const folder = await mkdtemp(path.join(tmpdir(), 'svs-package-'));
  const { stdout: tarball } = await execa('npm', [
    'pack',
    '--silent',
    '--pack-destination',
    folder,
  ]);
  await writeFile(path.join(folder, 'package.json'), '{}');
  await execa('npm', ['install', '--prefer-offline', '--no-audit', `./${tarball}`], {
    cwd: folder,
  });

  const server = await startRealServer({ command: path.join(folder, 'node_modules/.bin/svs') });
  const page = await browser.newPage({ baseURL: server.url });
  try {
    const creator = await newPerson(server.url);
    await signInAs(page, creator);
    // Music, text and a filter need the package's sounds, fonts, Skia and kernels.
    await openDraftOf(page, creator, {
      segments: [
        {
          uri: await makeClip(path.join(folder, 'clip.mp4')),
          startMs: 0,
          endMs: 3000,
          filterId: 'warm',
        },
      ],
      overlays: [{ kind: 'text', text: 'नमस्ते 🎉' }],
      soundId: 'mela-lights',
    });
    await goOnToPublish(page);
    await pressPost(page);
    await expectLiveTile(page);
    const [video] = (await creator.call('GET', '/videos')).items;
    expect(video).toMatchObject({ durationMs: 3000, moderationScore: expect.any(Number) });
  } finally {
    await page.close();
    await server.stop();
    await rm(folder, { recursive: true });
  }
});
