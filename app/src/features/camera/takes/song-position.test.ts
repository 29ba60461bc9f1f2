import { songAtFirstFrameMs } from './song-position';

/** A take at `speed`, whose music starts from 10 s after a delay. */
const readings = (speed, delayMs) =>
  Array.from({ length: 40 }, (_, index) => {
    const recordedMs = index * 50;
    return { recordedMs, songPositionMs: 10_000 + Math.max(0, recordedMs - delayMs) / speed };
  });

test.each([
  [1, 9_700],
  [2, 9_850],
  [0.5, 9_400],
])('at %d×, a 300 ms delay puts the first frame at %d ms of the song', (speed, expected) => {
  expect(songAtFirstFrameMs(readings(speed, 300), speed)).toBe(expected);
});

test('a long wait for the music and a few stale readings change nothing', () => {
  const taken = readings(1, 1_400);
  taken[33].songPositionMs -= 40;
  taken[36].recordedMs -= 40;
  expect(songAtFirstFrameMs(taken, 1)).toBe(8_600);
});

test('a song that never played has no position', () => {
  expect(songAtFirstFrameMs(readings(1, 5_000), 1)).toBeNull();
});
