import { expect, it } from 'vitest';

import { editSchema } from './edit';

const segments = [{ uri: 'a.mp4', startMs: 0, endMs: 3000 }];

it("takes a whole draft, and drops the draft's own id and time", () => {
  const draft = { id: 'draft-1', segments, updatedAt: '2027-01-06T07:00:00Z' };
  expect(editSchema.parse(draft)).toStrictEqual(editSchema.parse({ segments }));
});
