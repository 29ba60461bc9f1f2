import { z } from 'zod';

import { fractionField, timeRangeFields } from '../schema/fields';

/** `x` and `y` are the centre, as fractions of the frame. */
const placementFields = { x: fractionField.default(0.5), y: fractionField.default(0.5) };

export const overlaySchema = z.strictObject({
  kind: z.literal('text'),
  text: z.string().min(1).max(1000),
  ...placementFields,
  ...timeRangeFields,
});

export type Overlay = z.output<typeof overlaySchema>;
