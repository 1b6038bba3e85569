/** Scroll offsets are fractional, so the end is never reached exactly. */
const END_TOLERANCE = 2;

export interface ScrollPosition {
  offset: number;
  contentHeight: number;
  distanceToEnd: number;
}

/**
 * Decides whether a thread stays scrolled to its end after a scroll event. Only scrolling up unpins it:
 * a row that changes height, such as a term card that has loaded, also moves the offset.
 */
export function isPinnedAfterScroll(
  wasPinned: boolean,
  previous: ScrollPosition | null,
  current: ScrollPosition,
): boolean {
  if (current.distanceToEnd <= END_TOLERANCE) return true;
  const isScrollingUp = current.contentHeight === previous?.contentHeight && current.offset < previous.offset;
  return wasPinned && !isScrollingUp;
}
