import { expect, test } from 'vitest';

import { isPinnedAfterScroll } from './scrollPosition';

const AT_END = { offset: 600, contentHeight: 1000, distanceToEnd: 0 };
const IN_HISTORY = { offset: 400, contentHeight: 1000, distanceToEnd: 200 };

test('scrolling up unpins the list', () => {
  expect(isPinnedAfterScroll(true, AT_END, IN_HISTORY)).toBe(false);
});

test('reaching the end pins the list again', () => {
  expect(isPinnedAfterScroll(false, IN_HISTORY, AT_END)).toBe(true);
});

test('the list stays pinned when an old term card shrinks and a new one is added', () => {
  expect(isPinnedAfterScroll(true, AT_END, { offset: 450, contentHeight: 1250, distanceToEnd: 400 })).toBe(
    true,
  );
});

test('a new message does not pin the list while history is being read', () => {
  expect(
    isPinnedAfterScroll(false, IN_HISTORY, { offset: 400, contentHeight: 1060, distanceToEnd: 260 }),
  ).toBe(false);
});

test('the list stays pinned while an iOS overscroll bounces back', () => {
  expect(isPinnedAfterScroll(true, { ...AT_END, offset: 640, distanceToEnd: -40 }, AT_END)).toBe(true);
});
