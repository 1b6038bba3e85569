/** Geometry of the route-line mark, shared by the components and the app icons. */

/** A plane 24 units long, centred on the origin and heading along the positive x axis. */
export const PLANE_PATH =
  'M12 0C12-1 10.3-1.7 8.8-1.7H3.6L-2.6-11H-5.2L-1.8-1.7H-7.4L-9.8-4.8H-11.8L-10.4 0L-11.8 4.8H-9.8L-7.4 1.7H-1.8L-5.2 11H-2.6L3.6 1.7H8.8C10.3 1.7 12 1 12 0Z';

/** The square mark, in a view box of `size` units. */
export const brandMark = {
  size: 100,
  cornerRadius: 23,
  arcPath: 'M23.6 56.5A28 31 0 0 1 33.5 42.5M76.4 56.5A28 31 0 0 0 69.5 45.5',
  strokeWidth: 3,
  dashPattern: '3.6 5.8',
  planeTransform: 'translate(52 37) scale(1.35)',
  origin: { cx: 22, cy: 67, r: 4.4 },
  destination: { cx: 78, cy: 67, r: 5.9 },
} as const;
