import type { HandlerTable } from '@/functions/src/commands/handler';
import { deleteOffer, editOffer, publishOffer } from '@/functions/src/services/listings/offers';
import { deleteRequest, editRequest, publishRequest } from '@/functions/src/services/listings/requests';
import type { listingCommands } from '@/shared/listings/commands';

export const listingHandlers: HandlerTable<typeof listingCommands> = {
  publishRequest,
  editRequest,
  deleteRequest,
  publishOffer,
  editOffer,
  deleteOffer,
};
