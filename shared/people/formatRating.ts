import type { User } from '../account/documents';
import { formatCount } from '../text/formatCount';

export function formatRating({ ratingAvg, ratingCount }: Pick<User, 'ratingAvg' | 'ratingCount'>): string {
  return ratingCount === 0
    ? 'No ratings yet'
    : `★ ${ratingAvg.toFixed(1)} (${formatCount(ratingCount, 'rating')})`;
}
