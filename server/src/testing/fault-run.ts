import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';

import { makeClip } from '@svs/render/testing';

import { flakyLink, type LinkFault } from './bad-links';
import { createClient, until } from './client';
import { createPhone } from './phone';
import { seededRandom, type Scratch } from './scratch';
import { RECORDING_SVS, signUp, startSvs } from './svs-process';

const digestOf = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

/** The same clip with a box of filler that players skip, so that each file is long and unlike any other. */
function padded(clip: Buffer, random: () => number): Buffer {
  const outputLength = 100_000 + Math.floor(random() * 900_000);
  const box = createHash('shake256', { outputLength }).update(String(random())).digest();
  box.writeUInt32BE(box.length);
  box.write('free', 4);
  return Buffer.concat([clip, box]);
}

/** A process that can be killed, and then starts again by itself. */
async function restartable(start: () => ReturnType<typeof startSvs>) {
  const each = { now: await start(), back: Promise.resolve(), kill: () => false };
  let down = false;
  each.kill = () => {
    if (down) return false;
    down = true;
    each.back = each.now.stop('SIGKILL').then(async () => {
      each.now = await start();
      down = false;
    });
    return true;
  };
  return each;
}

interface FaultPlan {
  posts: number;
  seed: number;
  /** With it the worker is a process of its own. Without, it is the server and its children. */
  databaseUrl?: string;
}

/**
 * Posts through the app's own queue to real processes, under dropped connections, lost replies,
 * expired tokens, app restarts and `kill -9`. Throws unless each post is live once, from its own bytes.
 */
export async function runUnderFaults(scratch: Scratch, { posts, seed, databaseUrl }: FaultPlan) {
  const random = seededRandom(seed);
  const faults = { cuts: 0, lostReplies: 0, appRestarts: 0, serverKills: 0, workerKills: 0 };
  const rendered = new Set<string>();
  let renderCount = 0;

  function onLog({ msg, digests }) {
    if (msg !== 'rendering') return;
    rendered.add(digests.join());
    const turn = ++renderCount % 12;
    if (turn === 3) faults.workerKills += Number(worker.now.child.kill('SIGUSR2'));
    if (turn === 7) faults[databaseUrl ? 'workerKills' : 'serverKills'] += Number(worker.kill());
  }
  const start = (words, settings = {}) =>
    restartable(() =>
      startSvs(
        scratch,
        { DATA_DIR: scratch.path('data'), DATABASE_URL: databaseUrl ?? '', ...settings },
        { words, program: RECORDING_SVS, onLog },
      ),
    );
  const server = await start(['serve'], databaseUrl && { RENDER_SLOTS: '0' });
  const worker = databaseUrl ? await start(['worker']) : server;
  scratch.atEnd(() => Promise.allSettled([server, worker].map(stopForGood)));

  let chunkCount = 0;
  function faultFor(method: string): LinkFault {
    if (method === 'PUT') {
      const phone = phones[Math.floor(random() * phones.length)];
      const turn = ++chunkCount % 30;
      // Kills any closer together would cut one render short five times, which rightly fails it.
      if ([9, 39, 129, 249].includes(chunkCount))
        setTimeout(() => (faults.serverKills += Number(server.kill())), random() * 20);
      if (turn % 7 === 3) faults.appRestarts += Number(!phone.restart());
      if (turn % 7 === 5) phone.expireToken();
    }
    const roll = random() * (method === 'GET' ? 3 : 1);
    if (roll < 0.15 && method !== 'GET') return (faults.cuts++, { cutAt: random() });
    if (roll < 0.3) return (faults.lostReplies++, 'lose the reply');
    return null;
  }
  const link = await flakyLink(() => server.now.url, faultFor);
  scratch.atEnd(link.close);

  const sessions = await Promise.all(['a', 'b', 'c'].map((name) => signUp(server.now.url, name)));
  const phones = sessions.map((session) => createPhone(link.url, session));
  for (const phone of phones) scratch.atEnd(phone.stop);

  const clip = readFileSync(await makeClip(scratch.path('clip.mp4'), { colour: 'teal' }));
  const posted = new Set<string>();
  for (let index = 0; index < posts; index++) {
    const clips = Array.from({ length: 1 + (index % 2) }, () => padded(clip, random));
    posted.add(clips.map(digestOf).join());
    await phones[index % phones.length].post(`post-${index}`, clips);
  }

  const allSettled = async () => {
    await Promise.all([server.back, worker.back]);
    for (const phone of phones) {
      for (const { id, stage, failure } of phone.storedPosts()) {
        if (stage !== 'failed') continue;
        // Four faults in a row use up the retries, and the creator taps Retry. Nothing else may fail.
        assert.match(failure, /^The connection kept dropping|^The upload continues at/);
        await phone.retry(id);
      }
    }
    return phones.every((phone) => phone.storedPosts().length === 0);
  };
  await until('every post to settle', allSettled, 120_000 + posts * 30_000);

  const guest = createClient(server.now.url);
  const captions = [];
  for (const [index, { user }] of sessions.entries()) {
    const own = await retrying(() => phones[index].call('GET', '/videos?limit=100'));
    for (const { id, caption, status, renditions } of own.items) {
      assert.equal(status, 'live', `${caption} of ${user.email}`);
      assert.equal(phones[index].settled.get(caption).id, id);
      const { body } = await guest.get(new URL(renditions.p360).pathname);
      assert.equal(body.toString('latin1', 4, 8), 'ftyp');
      captions.push(caption);
    }
  }
  assert.equal(captions.length, posts);
  assert.equal(new Set(captions).size, posts);
  assert.deepEqual(rendered, posted);

  const filesIn = (...names) =>
    readdirSync(scratch.path('data', ...names), { recursive: true, withFileTypes: true }).filter(
      (entry) => entry.isFile(),
    );
  const leftovers = () => [...filesIn('media', 'uploads'), ...filesIn('work')].length;
  const outputs = () => filesIn('media', 'videos');
  const isTidy = async () => leftovers() === 0 && outputs().length === posts * 4;
  await until('only the renditions and covers to be left', () => isTidy().catch(() => false));
  return faults;
}

const retrying = (call) => until('a call to get through', () => call().catch(() => null));

async function stopForGood(each): Promise<void> {
  each.kill = () => false;
  await each.back;
  await each.now.stop('SIGKILL');
}
