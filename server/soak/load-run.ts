import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';

import { VIDEO_CATEGORIES } from '@svs/api';
import { makeClip } from '@svs/render/testing';

import { seededRandom, type Scratch } from '../src/testing/scratch';
import { signUp, startSvs } from '../src/testing/svs-process';

const VIEWERS = 500;
const POSTERS = 10;
const POSTS_EACH = 3;
const WATCHES_EACH = 10;
/** How long a viewer stays on a video, on average, before the next. */
const DWELL_MS = 6_000;
/** A post may queue behind one from every other poster, on a machine that the viewers keep busy. */
const LONGEST_POST_MS = POSTERS * 60_000;

/**
 * Viewers page the feed, download, watch, like, comment and follow while posters post. Throws on any
 * refused request, and unless every count equals what was acknowledged.
 */
export async function runUnderLoad(scratch: Scratch, settings: Record<string, string> = {}) {
  const random = seededRandom(500);
  const server = await startSvs(scratch, { DATA_DIR: scratch.path('data'), ...settings });
  const clip = readFileSync(await makeClip(scratch.path('clip.mp4')));

  async function join(index: number) {
    const person = await signUp(server.url, `person${index}`);
    const interests = [VIDEO_CATEGORIES[index % VIDEO_CATEGORIES.length]];
    await person.ok('PUT', '/me/handle', { handle: `person${index}`, interests });
    return person;
  }
  // All at once and from one address, as a school would.
  const people = await Promise.all(Array.from({ length: POSTERS + VIEWERS }, (_, n) => join(n)));
  const [posters, viewers] = [people.slice(0, POSTERS), people.slice(POSTERS)];

  const expected = new Map();
  const countsOf = (id) =>
    expected.get(id) ?? expected.set(id, { viewCount: 0, likeCount: 0, commentCount: 0 }).get(id);
  const follows = new Set<string>();
  const times: number[] = [];

  async function post(poster): Promise<string> {
    const category = VIDEO_CATEGORIES[Math.floor(random() * VIDEO_CATEGORIES.length)];
    const { id } = await poster.postVideo(clip, { category });
    const video = await poster.settled(id, LONGEST_POST_MS);
    assert.equal(video.status, 'live');
    return video.id;
  }

  async function browse(viewer): Promise<void> {
    async function call(method, path, body?) {
      const startedAt = performance.now();
      return viewer.ok(method, path, body).finally(() => times.push(performance.now() - startedAt));
    }
    await setTimeout(random() * DWELL_MS);
    const { items } = await call('GET', `/feed?limit=${WATCHES_EACH}`);
    assert.equal(items.length, WATCHES_EACH);
    for (const { id: videoId, ownerId, renditions } of items) {
      assert.equal((await call('GET', renditions.p360)).toString('latin1', 4, 8), 'ftyp');
      await setTimeout(random() * 2 * DWELL_MS);
      await call('POST', '/watch-events', { videoId, watchedMs: 3000, completed: true });
      countsOf(videoId).viewCount++;
      if (random() < 0.3) {
        await call('POST', `/videos/${videoId}/like`);
        countsOf(videoId).likeCount++;
      }
      if (random() < 0.1) {
        await call('POST', '/comments', { videoId, text: 'वाह!' });
        countsOf(videoId).commentCount++;
      }
      if (random() < 0.1) {
        await call('POST', '/follow', { userId: ownerId });
        follows.add(`${viewer.user.id} ${ownerId}`);
      }
    }
  }

  const videoIds = await Promise.all(posters.map(post));
  const startedAt = performance.now();
  await Promise.all([
    ...viewers.map(browse),
    ...posters.map(async (poster) => {
      for (let count = 1; count < POSTS_EACH; count++) videoIds.push(await post(poster));
    }),
  ]);
  const seconds = (performance.now() - startedAt) / 1000;

  const [anyone] = viewers;
  assert.equal(new Set(videoIds).size, POSTERS * POSTS_EACH);
  for (const id of videoIds) {
    const { viewCount, likeCount, commentCount } = await anyone.ok('GET', `/videos/${id}`);
    assert.deepEqual({ viewCount, likeCount, commentCount }, countsOf(id));
  }
  const profiles = await Promise.all(posters.map((poster) => poster.ok('GET', '/me')));
  assert.equal(
    profiles.reduce((sum, { followerCount }) => sum + followerCount, 0),
    follows.size,
  );
  assert.deepEqual(
    server.log.filter(({ level }) => level === 'error'),
    [],
  );
  const renders = server.log.filter(({ msg }) => msg === 'render ended');

  times.sort((a, b) => a - b);
  const percentile = (share) => Math.round(times[Math.floor(times.length * share)]);
  return {
    requests: times.length,
    seconds: Math.round(seconds),
    medianMs: percentile(0.5),
    p99Ms: percentile(0.99),
    longestRenderSeconds: Math.max(...renders.map((each) => each.seconds)),
  };
}
