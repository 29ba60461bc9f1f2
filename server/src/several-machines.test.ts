import { existsSync, readFileSync } from 'node:fs';

import { makeClip } from '@svs/render/testing';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { readSettings } from './settings';
import { openS3Storage } from './storage/s3';
import { createClient, newPost, until } from './testing/client';
import { INITDB, startPostgres, startSeaweed, WEED } from './testing/cluster';
import { createScratch } from './testing/scratch';
import { runSvs, signUp, startSvs } from './testing/svs-process';
import { createPostgresDatabase } from './testing/test-database';

const canRun = (INITDB && WEED) || process.env.REQUIRE_CLUSTER;

describe.runIf(canRun)('on PostgreSQL and SeaweedFS', () => {
  const scratch = createScratch();
  let postgresUrl, shared, apis, workers, clip;
  /** Each process has a folder of its own, as it would on a machine of its own. */
  const machine = (name, settings = {}) => ({
    ...shared,
    DATA_DIR: scratch.path(name),
    ...settings,
  });

  beforeAll(async () => {
    let s3;
    [postgresUrl, s3] = await Promise.all([startPostgres(scratch), startSeaweed(scratch)]);
    shared = { ...s3, DATABASE_URL: await createPostgresDatabase(postgresUrl) };
    clip = readFileSync(await makeClip(scratch.path('clip.mp4')));
    // All four meet an empty database at once, so they also race to migrate it.
    const started = await Promise.all([
      ...['a', 'b'].map((name) => startSvs(scratch, machine(name, { RENDER_SLOTS: '0' }))),
      ...['c', 'd'].map((name) => startSvs(scratch, machine(name), { words: ['worker'] })),
    ]);
    [apis, workers] = [started.slice(0, 2), started.slice(2)];
  });
  afterAll(scratch.end);

  it('a post whose chunks alternate between servers goes live once, though its worker is killed', async () => {
    const { accessToken } = await signUp(apis[0].url, 'roaming');
    const via = apis.map(({ url }) => createClient(url, accessToken));
    const upload = await via[0].ok('POST', '/uploads', { size: clip.length });
    const { id } = await via[1].ok('POST', '/videos', newPost([upload.id]));
    const step = Math.ceil(clip.length / 6);
    for (let turn = 0; turn < 6; turn++) {
      const bytes = clip.subarray(turn * step, (turn + 1) * step);
      await via[turn % 2].ok('PUT', `/uploads/${upload.id}/chunk?offset=${turn * step}`, bytes);
    }

    const logged = (worker, msg) =>
      worker.log.filter((entry) => entry.msg === msg && entry.video === id);
    const victim = await until('a render', () =>
      workers.find((w) => logged(w, 'render started')[0]),
    );
    await victim.stop('SIGKILL');
    const survivor = workers.find((worker) => worker !== victim);

    const video = await via[0].settled(id);
    expect(video.status).toBe('live');
    await until('the log', () => logged(survivor, 'render ended')[0]);
    expect(logged(victim, 'render ended')).toEqual([]);
    expect(logged(survivor, 'render started')).toMatchObject([{ attempt: 2 }]);

    const path = new URL(video.renditions.p720).pathname;
    const whole = (await createClient(apis[1].url).get(path)).body;
    expect(whole.toString('latin1', 4, 8)).toBe('ftyp');
    const part = await createClient(apis[0].url).get(path, { range: 'bytes=100-199' });
    expect(part.body).toEqual(whole.subarray(100, 200));

    const storage = await openS3Storage(readSettings(shared));
    await until('only the renditions and the cover to be stored', async () => {
      const keys = [];
      for await (const key of storage.keys()) keys.push(key);
      return keys.length === 4 && keys.every((key) => key.startsWith(`videos/${id}/`));
    });
  });

  it('the servers share one rate limit', async () => {
    const { credentials } = await signUp(apis[0].url, 'guessed');
    expect((await createClient(apis[1].url).post('/auth/login', credentials)).status).toBe(200);
    const statuses = [];
    for (let turn = 0; turn < 22; turn++) {
      const guess = { ...credentials, password: 'guess' };
      statuses.push((await createClient(apis[turn % 2].url).post('/auth/login', guess)).status);
    }
    expect(statuses).toEqual([...Array(20).fill(401), 429, 429]);
  });

  it('every process outlives the loss of its database connections', async () => {
    const admin = new pg.Client(shared.DATABASE_URL);
    await admin.connect();
    await admin.query(`select pg_terminate_backend(pid, 10000) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`);
    await admin.end();
    await until(
      'readiness',
      async () => (await createClient(apis[0].url).get('/ready')).status === 200,
    );
    const user = await signUp(apis[0].url, 'later');
    expect((await user.settled((await user.postVideo(clip)).id)).status).toBe('live');
  });

  it('a database user who may not create tables is told so', async () => {
    const admin = new pg.Client(postgresUrl);
    await admin.connect();
    await admin.query('create user guest');
    await admin.end();
    const DATABASE_URL = postgresUrl.replace('svs@', 'guest@');
    const { stderr } = await runSvs(machine('e', { DATABASE_URL }), 'worker');
    expect(stderr).toMatch(/^DATABASE_URL's user may not create tables/);
  });

  it('nothing is restored under running servers', async () => {
    const { stderr } = await runSvs(machine('e'), 'restore', scratch.path('backup'));
    expect(stderr).toMatch(/^Stop every server and worker/);
  });

  it('`svs move` brings an embedded installation over, still signed in', async () => {
    const DATA_DIR = scratch.path('embedded');
    const embedded = await startSvs(scratch, { DATA_DIR });
    const user = await signUp(embedded.url, 'mover');
    const before = await user.settled((await user.postVideo(clip, { caption: '#नमस्ते' })).id);
    const { body: cover } = await user.get(before.coverUrl);

    const target = { ...shared, DATABASE_URL: await createPostgresDatabase(postgresUrl) };
    await embedded.stop();
    expect((await runSvs({ ...target, DATA_DIR }, 'move')).stdout).toMatch(
      'accounts: 1, videos: 1',
    );

    const moved = await startSvs(scratch, {
      ...target,
      DATA_DIR: scratch.path('new'),
      RENDER_SLOTS: '0',
    });
    const again = createClient(moved.url, user.accessToken);
    const after = await again.ok('GET', `/videos/${before.id}`);
    expect(JSON.stringify(after).replaceAll(moved.url, embedded.url)).toBe(JSON.stringify(before));
    expect((await again.get(after.coverUrl)).body).toEqual(cover);
    expect(existsSync(scratch.path('new', 'media'))).toBe(false);
  });
});
