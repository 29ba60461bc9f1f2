import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { startStandIn } from '../../testing/stand-in';
import { videos } from '../videos/tables';
import { reports } from './tables';

const server = await startStandIn();
const { addUser, addVideo, guest, db } = server;
const { moderator } = server.users;
afterAll(server.stop);
beforeEach(async () => {
  await db.delete(videos);
  await db.delete(reports);
});

const reporters = await Promise.all(Array.from({ length: 6 }, () => addUser()));
const report = (user, targetType, { id }, reason = 'spam', note = undefined) =>
  user.ok('POST', '/reports', { targetType, targetId: id, reason, note });
const reportAll = (people, video) =>
  Promise.all(people.map((user) => report(user, 'video', video)));
const queue = async () => (await moderator.ok('GET', '/moderation/queue')).items;
const decide = ({ id }, decision, reason?) =>
  moderator.post(`/moderation/${id}/decision`, { decision, reason });
const newsFor = async (user) => (await user.ok('GET', '/notifications')).items;

async function ownedVideo(fields = {}) {
  const owner = await addUser();
  const video = await addVideo(owner, fields);
  return {
    owner,
    video,
    status: async () => (await owner.ok('GET', `/videos/${video.id}`)).status,
  };
}

describe('a live video', () => {
  it('goes under review and leaves the feed at the third person, not the third report', async () => {
    const { owner, video, status } = await ownedVideo({ moderationScore: 0.2 });
    const [first, second, third] = reporters;
    await reportAll([first, first, first], video);
    await report(second, 'video', video, 'violence', '<b>At 0:03</b>');
    expect(await status()).toBe('live');
    await report(third, 'video', video);
    expect(await status()).toBe('underReview');
    expect((await guest.ok('GET', '/feed')).items).toEqual([]);
    expect(await newsFor(owner)).toMatchObject([{ outcome: 'videoUnderReview', refId: video.id }]);
    expect(await queue()).toMatchObject([
      {
        id: video.id,
        reasonCounts: { spam: 2, violence: 1 },
        notes: ['<b>At 0:03</b>'],
        moderationScore: 0.2,
      },
    ]);
  });

  it('once approved, goes back only for three other people', async () => {
    const { video, status } = await ownedVideo();
    await reportAll(reporters.slice(0, 3), video);
    await decide(video, 'approve');
    const again = await reportAll(reporters.slice(0, 3), video);
    expect(again.map((each) => each.status)).toEqual(Array(3).fill('dismissed'));
    expect([await status(), await queue()]).toEqual(['live', []]);
    await reportAll(reporters.slice(3, 5), video);
    expect(await status()).toBe('live');
    await reportAll(reporters.slice(5), video);
    expect(await status()).toBe('underReview');
  });

  it('for followers can be played by a moderator only while it is reported', async () => {
    const { owner, video } = await ownedVideo({ visibility: 'followers' });
    const play = async () => (await moderator.get(`/media/videos/${video.id}/p360.mp4`)).status;
    await reporters[0].ok('POST', '/follow', { userId: owner.id });
    expect(await play()).toBe(404);
    await report(reporters[0], 'video', video);
    expect(await play()).toBe(200);
    await decide(video, 'approve');
    expect(await play()).toBe(404);
  });
});

it.each([
  ['reports', 0.2, 0.5, 3],
  ['its pictures', 0.6, 0.6, 0],
  ['a failed scoring', null, null, 0],
])(
  'a video held for %s has each new caption scored, and stays held',
  async (_cause, moderationScore, withWord, reportCount) => {
    const status = reportCount > 0 ? 'live' : 'underReview';
    const { owner, video } = await ownedVideo({ status, moderationScore });
    await reportAll(reporters.slice(0, reportCount), video);
    for (const [caption, score] of [
      ['free porn', withWord],
      ['all clean', moderationScore],
    ]) {
      await owner.ok('PATCH', `/videos/${video.id}`, { caption });
      expect(await queue()).toMatchObject([
        { moderationScore: score, video: { caption, status: 'underReview' } },
      ]);
    }
  },
);

describe('a decision', () => {
  it('to remove needs a reason, tells the owner, closes the reports and is final', async () => {
    const { owner, video, status } = await ownedVideo();
    await report(reporters[0], 'video', video);
    expect((await decide(video, 'remove')).status).toBe(400);
    const both = await Promise.all([1, 2].map(() => decide(video, 'remove', 'violence')));
    expect(both.map((reply) => reply.status).sort()).toEqual([204, 409]);
    expect((await decide(video, 'approve')).status).toBe(409);
    expect([await status(), await queue()]).toEqual(['removed', []]);
    expect(await db.select().from(reports)).toMatchObject([{ status: 'actioned' }]);
    expect(await newsFor(owner)).toMatchObject([
      { type: 'moderation', outcome: 'videoRemoved', reason: 'violence', read: false },
    ]);
  });

  it('reverses an automatic removal, and reaches an owner whose toggle is off', async () => {
    const { owner, video, status } = await ownedVideo({ status: 'removed', moderationScore: 0.9 });
    await owner.ok('PATCH', '/me/notification-settings', { moderation: false });
    expect(await queue()).toMatchObject([{ moderationScore: 0.9, video: { status: 'removed' } }]);
    await decide(video, 'approve');
    expect(await status()).toBe('live');
    expect(await newsFor(owner)).toMatchObject([{ outcome: 'videoApproved', read: true }]);
  });

  it('removes a comment from the list, the count and the Inbox, and tells its author', async () => {
    const { owner, video } = await ownedVideo();
    const author = await addUser();
    const comment = await author.ok('POST', '/comments', { videoId: video.id, text: 'Buy now' });
    await report(reporters[0], 'comment', comment);
    expect(await queue()).toMatchObject([
      { comment: { text: 'Buy now' }, user: { id: author.id } },
    ]);
    await decide(comment, 'remove', 'spam');
    expect((await guest.ok('GET', `/videos/${video.id}/comments`)).items).toEqual([]);
    expect(await newsFor(owner)).toEqual([]);
    expect(await newsFor(author)).toMatchObject([{ outcome: 'commentRemoved', reason: 'spam' }]);
    await author.ok('DELETE', `/comments/${comment.id}`);
    expect((await guest.ok('GET', `/videos/${video.id}`)).commentCount).toBe(0);
  });

  it("removes a user's content and sign-in", async () => {
    const { owner, video } = await ownedVideo();
    await report(reporters[0], 'user', owner, 'harassment');
    expect(await queue()).toMatchObject([{ targetType: 'user', reasonCounts: { harassment: 1 } }]);
    await decide(owner, 'remove', 'harassment');
    const replies = await Promise.all([
      guest.get(`/users/${owner.id}`),
      guest.get(`/videos/${video.id}`),
      owner.get('/me'),
      guest.post('/auth/login', { email: owner.email, password: owner.password }),
    ]);
    expect(replies.map((reply) => reply.status)).toEqual([404, 404, 401, 403]);
  });
});

it('the queue pages through hidden videos, then the reported, then automatic removals', async () => {
  const removed = await ownedVideo({ status: 'removed' });
  const { video } = await ownedVideo();
  const rude = await reporters[0].ok('POST', '/comments', {
    videoId: video.id,
    text: 'This is shit',
  });
  const deleted = await reporters[0].ok('POST', '/comments', { videoId: video.id, text: 'Gone' });
  await report(reporters[1], 'comment', deleted);
  await reporters[0].ok('DELETE', `/comments/${deleted.id}`);
  await report(reporters[1], 'comment', rude);
  await reportAll(reporters.slice(0, 2), video);
  const hidden = await ownedVideo({ status: 'underReview' });

  const ids = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await moderator.ok('GET', `/moderation/queue?limit=1&cursor=${cursor}`);
    ids.push(...page.items.map((item) => item.id));
    cursor = page.nextCursor;
  }
  expect(ids).toEqual([hidden.video.id, rude.id, video.id, removed.video.id]);
});
