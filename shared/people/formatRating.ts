import type { User } from '../account/documents';

/** Uses no-break spaces, so that a narrow row never splits the rating from its count. */
export function formatRating({ ratingAvg, ratingCount }: Pick<User, 'ratingAvg' | 'ratingCount'>): string {
  if (ratingCount === 0) return 'No ratings yet';
  return ['★', ratingAvg.toFixed(1), `(${ratingCount.toLocaleString('en')})`].join('\u00A0');
}
