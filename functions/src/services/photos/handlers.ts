import type { HandlerTable, TwoPhaseHandler } from '@/functions/src/commands/handler';
import { encodePhoto } from '@/functions/src/services/photos/encodePhoto';
import { writePhotoFiles } from '@/functions/src/services/photos/photoFiles';
import { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { EmptyResult } from '@/shared/commands/definition';
import { DURATIONS } from '@/shared/limits';
import type { photoCommands } from '@/shared/photos/commands';
import { throwRefusal } from '@/shared/refusals';

/** Encodes between two transactions, so that no lock is held while the image is processed. */
const uploadPhoto: TwoPhaseHandler<'uploadPhoto', EmptyResult> = {
  record: (_unit, memberId, { photoId }) =>
    photoId.startsWith(`${memberId}_`) ? {} : throwRefusal('photoUnavailable'),

  async complete({ backend, now, memberId, input: { photoId, base64 } }) {
    const files = await encodePhoto(Buffer.from(base64, 'base64'));
    await UnitOfWork.run(backend, now, async (unit) => {
      // An attached photo may be a receipt or evidence, so its bytes are never replaced.
      const existingPhoto = await unit.get('photos', photoId);
      if (existingPhoto?.attachedTo.length) return;

      const deleteAt = now + DURATIONS.unattachedPhoto;
      const audience = { memberIds: [memberId], includesModerators: false };
      unit.set('photos', {
        id: photoId,
        ownerId: memberId,
        audience,
        attachedTo: [],
        createdAt: now,
        deleteAt,
      });
      writePhotoFiles(unit, photoId, files, deleteAt);
    });
    return {};
  },
};

export const photoHandlers: HandlerTable<typeof photoCommands> = { uploadPhoto };
