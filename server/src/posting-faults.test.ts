import { randomBytes } from 'node:crypto';

import { expect, it, onTestFinished } from 'vitest';

import { slowLink } from './testing/bad-links';
import { until } from './testing/client';
import { runUnderFaults } from './testing/fault-run';
import { createPhone } from './testing/phone';
import { createScratch } from './testing/scratch';
import { startStandIn } from './testing/stand-in';

it(
  'ten posts each go live once, from the right bytes, whatever fails',
  { timeout: 600_000 },
  async () => {
    const scratch = createScratch();
    onTestFinished(scratch.end);
    const faults = await runUnderFaults(scratch, { posts: 10, seed: 1 });
    expect(Object.keys(faults).filter((kind) => faults[kind] === 0)).toEqual([]);
  },
);

it('a post completes at 400 kbps with 400 ms of delay, and no byte goes twice', async () => {
  const server = await startStandIn();
  const link = await slowLink(server.url, { kbps: 400, roundTripMs: 400 });
  const phone = createPhone(link.url, server.users.creator);
  onTestFinished(async () => {
    phone.stop();
    link.close();
    await server.stop();
  });

  const clip = randomBytes(400_000);
  await phone.post('slow', [clip]);
  const { id, status } = await until('the post to settle', () => phone.settled.get('slow'));
  expect([status, phone.sent.bytes]).toEqual(['live', clip.length]);
  expect((await server.guest.get(`/media/videos/${id}/p720.mp4`)).body.equals(clip)).toBe(true);
});
