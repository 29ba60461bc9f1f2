import { z } from 'zod';

export const VIDEO_CATEGORIES = [
  'music',
  'fashion',
  'lifestyle',
  'comedy',
  'fitness',
  'tech',
  'motivation',
] as const;

export const categorySchema = z.enum(VIDEO_CATEGORIES, { error: 'Choose a category.' });
export type Category = z.output<typeof categorySchema>;
