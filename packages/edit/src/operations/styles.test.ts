import { expect, it } from 'vitest';

import {
  applyStyle,
  EDIT_STYLES,
  findEffect,
  findFilter,
  findTransition,
  wearsStyle,
} from '../index';
import { threeClips } from './testing/sample-edits';

const glitch = { id: 'glitch', startMs: 1000, endMs: 2000 };
const plain = threeClips({ effects: [glitch] });

it.each(EDIT_STYLES)('makes the $name style from looks in the catalogue', (style) => {
  expect(findFilter(style.filterId)).toBeDefined();
  expect(style.transitions.filter(({ id }) => !findTransition(id))).toEqual([]);
  expect(Object.keys(style.effects).filter((id) => !findEffect(id))).toEqual([]);
});

it('replaces one style with the next, and keeps the effects that were placed by hand', () => {
  const [first, second] = EDIT_STYLES;
  const restyled = applyStyle(applyStyle(plain, first), second);
  expect(restyled).toEqual(applyStyle(plain, second));
  expect(restyled.effects).toContainEqual(glitch);
  expect(EDIT_STYLES.filter((style) => wearsStyle(restyled, style))).toEqual([second]);
  expect(applyStyle(restyled, null)).toEqual(plain);
});
