import { editSchema } from '@svs/edit';

import { segmentOfTake, takeSlot } from './take-plan';

const editOf = (lengthsMs, { sung = false } = {}) =>
  editSchema.parse({
    segments: lengthsMs.map((endMs, index) => ({
      id: `${index}`,
      uri: 'a',
      startMs: 0,
      endMs,
      ...(sung && { songMs: 0 }),
    })),
    ...(sung && { soundId: 'song', soundOffsetMs: 7_000 }),
  });

test('a new take has the rest of the minute, and none when the video is full', () => {
  expect(takeSlot(editOf([20_000]), null)).toMatchObject({ atMs: 20_000, roomMs: 40_000 });
  expect(takeSlot(editOf([59_950]), null)).toBeNull();
  expect(takeSlot(editOf(Array(120).fill(100)), null)).toBeNull();
});

test("a retake has its clip's time as well, even in a full video", () => {
  expect(takeSlot(editOf([5_000, 10_000, 45_000]), '1')).toMatchObject({
    atMs: 5_000,
    roomMs: 10_000,
  });
  expect(takeSlot(editOf([5_000, 10_000, 5_000]), '1')).toMatchObject({ roomMs: 50_000 });
});

test('a retake to music starts at its place in the song, and cannot push later takes off theirs', () => {
  const edit = editOf([5_000, 10_000, 5_000], { sung: true });
  expect(takeSlot(edit, '1')).toMatchObject({ songCueMs: 12_000, roomMs: 10_000 });
  expect(takeSlot(edit, '2')).toMatchObject({ songCueMs: 22_000, roomMs: 45_000 });
});

test('a take that ended before its music began makes no clip', () => {
  const plan = { songCueMs: 1_000, roomMs: 60_000, speed: 1 };
  expect(segmentOfTake(plan, { uri: 'a', durationMs: 450, songMs: 600 })).toBeNull();
  expect(segmentOfTake(plan, { uri: 'a', durationMs: 900, songMs: 600 })).toMatchObject({
    startMs: 400,
    endMs: 900,
  });
});
