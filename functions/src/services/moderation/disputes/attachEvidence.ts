import { attachPhotos } from '@/functions/src/services/photos/attachments';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { Dispute } from '@/shared/moderation/documents';

/** Keeps the photos that `ownerId` uploaded, and opens them to both parties and to moderators. */
export function attachEvidence(
  unit: UnitOfWork,
  dispute: Dispute,
  ownerId: string,
  photoIds: string[],
): Promise<void> {
  return attachPhotos(unit, photoIds, {
    ownerId,
    documentPath: `disputes/${dispute.id}`,
    audience: { memberIds: dispute.memberIds, includesModerators: true },
  });
}
