import { afterAll, describe, expect, it } from 'vitest';

import { until } from '../../testing/client';
import { startStandIn } from '../../testing/stand-in';

const server = await startStandIn();
const { addUser, addVideo, guest } = server;
const { creator, viewer } = server.users;
afterAll(server.stop);

const say = (user, video, text) => user.ok('POST', '/comments', { videoId: video.id, text });

/** The texts of a whole list, read two at a time. */
async function readAll(client, video, sort = 'newest') {
  const texts = [];
  for (let cursor = ''; cursor !== null;) {
    const query = `sort=${sort}&limit=2&cursor=${cursor}`;
    const page = await client.ok('GET', `/videos/${video.id}/comments?${query}`);
    texts.push(...page.items.map((comment) => comment.text));
    cursor = page.nextCursor;
  }
  return texts;
}

/** So that "newest" has an answer: times are stored to the millisecond. */
const nextMillisecond = (after = Date.now()) =>
  until('the clock to move', () => Date.now() > after + 1);

describe('comments', () => {
  it('come newest first, or most liked first', async () => {
    const video = await addVideo(creator);
    const said = {};
    for (const text of ['a', 'b', 'c', 'd', 'e']) {
      said[text] = await say(viewer, video, text);
      await nextMillisecond();
    }
    for (const user of [viewer, viewer, creator])
      await user.ok('POST', `/comments/${said.b.id}/like`);
    await viewer.ok('POST', `/comments/${said.d.id}/like`);
    expect(await readAll(guest, video)).toEqual([...'edcba']);
    expect(await readAll(guest, video, 'top')).toEqual([...'bdeca']);
    const [top] = (await viewer.ok('GET', `/videos/${video.id}/comments?sort=top`)).items;
    expect(top).toMatchObject({ likeCount: 2, liked: true, author: { handle: viewer.handle } });
  });

  it('hold 150 characters as a reader counts them, exactly as typed', async () => {
    const video = await addVideo(creator);
    const texts = ['स्ते'.repeat(150), "<b>50%: it's</b>"];
    for (const text of texts) expect((await say(viewer, video, text)).text).toBe(text);
    for (const text of ['a'.repeat(151), '  ']) {
      expect((await viewer.post('/comments', { videoId: video.id, text })).status).toBe(400);
    }
  });

  it('are refused and hidden while the switch is off', async () => {
    const video = await addVideo(creator);
    await say(viewer, video, 'Early');
    await creator.ok('PATCH', `/videos/${video.id}`, { commentsEnabled: false });
    expect((await viewer.post('/comments', { videoId: video.id, text: 'Late' })).status).toBe(403);
    expect(await readAll(viewer, video)).toEqual([]);
    await creator.ok('PATCH', `/videos/${video.id}`, { commentsEnabled: true });
    expect(await readAll(viewer, video)).toEqual(['Early']);
  });

  it('are hidden between people with a block, and from everyone once the author leaves', async () => {
    const [video, author, blocker] = [await addVideo(creator), await addUser(), await addUser()];
    await say(author, video, 'Hello');
    await blocker.ok('POST', '/block', { userId: author.id });
    expect([await readAll(blocker, video), await readAll(guest, video)]).toEqual([[], ['Hello']]);
    await author.ok('POST', '/me/deletion');
    expect(await readAll(guest, video)).toEqual([]);
  });
});

describe('the Inbox', () => {
  const inboxOf = (user) => user.ok('GET', '/notifications');

  it("tells of likes, comments and followers, but not of the owner's own", async () => {
    const owner = await addUser();
    const video = await addVideo(owner);
    for (const user of [viewer, owner]) {
      await user.ok('POST', `/videos/${video.id}/like`).then(() => nextMillisecond());
      await say(user, video, 'Lovely').then(() => nextMillisecond());
    }
    await viewer.ok('POST', '/follow', { userId: owner.id });
    const from = { actor: { id: viewer.id }, read: false };
    const coverUrl = expect.stringContaining(video.id);
    expect(await inboxOf(owner)).toMatchObject({
      unreadCount: 3,
      items: [
        { ...from, type: 'follow', refId: viewer.id },
        { ...from, type: 'comment', refId: video.id, commentText: 'Lovely', coverUrl },
        { ...from, type: 'like', refId: video.id, coverUrl },
      ],
    });

    const middle = (await inboxOf(owner)).items[1];
    await viewer.ok('POST', '/notifications/read', { upToId: middle.id });
    expect((await inboxOf(owner)).unreadCount).toBe(3);
    await owner.ok('POST', '/notifications/read', { upToId: middle.id });
    expect((await inboxOf(owner)).items.map((item) => item.read)).toEqual([false, true, true]);

    await owner.ok('POST', '/block', { userId: viewer.id });
    expect(await inboxOf(owner)).toMatchObject({ items: [], unreadCount: 0 });
  });

  it('follows the toggles, and forgets a comment that was deleted', async () => {
    const [owner, fan] = [await addUser(), await addUser()];
    const video = await addVideo(owner);
    await owner.ok('PATCH', '/me/notification-settings', { like: false });
    const toggles = await owner.ok('PATCH', '/me/notification-settings', { follow: false });
    expect(toggles).toEqual({ like: false, comment: true, follow: false, moderation: true });
    await fan.ok('POST', `/videos/${video.id}/like`);
    await fan.ok('POST', '/follow', { userId: owner.id });
    const comment = await say(fan, video, 'Oops');
    expect((await inboxOf(owner)).items).toMatchObject([{ type: 'comment' }]);
    await fan.ok('DELETE', `/comments/${comment.id}`);
    expect((await inboxOf(owner)).items).toEqual([]);
  });
});
