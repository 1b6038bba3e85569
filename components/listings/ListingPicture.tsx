import type { ReactElement } from 'react';

import { CategoryIllustration } from '@/components/listings/CategoryIllustration';
import { Photo } from '@/components/photos/Photo';
import type { CategoryId } from '@/data/categories';

interface ListingPictureProps {
  photoId: string | null | undefined;
  category: CategoryId;
  /** Sets the size and the corners. */
  className?: string;
}

/** An item's thumbnail, or its category's illustration when it has no photo. */
export function ListingPicture({
  photoId,
  category,
  className = 'h-16 w-16 rounded-sm',
}: ListingPictureProps): ReactElement {
  if (photoId) return <Photo photoId={photoId} className={className} />;
  return <CategoryIllustration category={category} className={className} />;
}
