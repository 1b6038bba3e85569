import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { CommandInput, CommandName } from '@/shared/commands/table';
import type { CollectionName } from '@/shared/store/collections';

/** A null id is skipped. */
type DocumentKey = [collection: CollectionName, id: string | null];

function listDealKeys({ dealId }: { dealId: string }): DocumentKey[] {
  return [['deals', dealId]];
}

function listHandoverKeys(input: { dealId: string }): DocumentKey[] {
  return [...listDealKeys(input), ['handoverSecrets', input.dealId]];
}

function listPhotoKeys(photoIds: string[]): DocumentKey[] {
  return photoIds.map((photoId) => ['photos', photoId]);
}

/** The documents that each handler always reads. A row only saves a round trip, so a command needs none. */
const PRELOADED_KEYS: { [Name in CommandName]?: (input: CommandInput<Name>) => DocumentKey[] } = {
  // Listings
  publishRequest: ({ photos }) => listPhotoKeys(photos),
  editRequest: ({ requestId }) => [['requests', requestId]],
  deleteRequest: ({ requestId }) => [['requests', requestId]],
  publishOffer: ({ tripId, photos }) => [['trips', tripId], ...listPhotoKeys(photos)],
  editOffer: ({ offerId, tripId }) => [
    ['offers', offerId],
    ['trips', tripId],
  ],
  deleteOffer: ({ offerId }) => [['offers', offerId]],

  // Trips
  editTrip: ({ tripId }) => [['trips', tripId]],
  cancelTrip: ({ tripId }) => [['trips', tripId]],
  deleteTrip: ({ tripId }) => [['trips', tripId]],
  inviteTraveler: ({ requestId, tripId }) => [
    ['requests', requestId],
    ['trips', tripId],
  ],

  // Deals
  makeOffer: ({ requestId, tripId }) => [
    ['requests', requestId],
    ['trips', tripId],
  ],
  buyItem: ({ offerId }) => [['offers', offerId]],
  repeatDeal: listDealKeys,
  proposeTerms: listDealKeys,
  acceptTerms: listDealKeys,
  rejectTerms: listDealKeys,
  cancelDeal: listDealKeys,
  startPayment: listDealKeys,
  uploadProof: (input) => [...listDealKeys(input), ['photos', input.photoId]],
  markInTransit: listDealKeys,
  proposeMeeting: listDealKeys,
  answerMeeting: listDealKeys,
  issueHandoverCode: listHandoverKeys,
  allowHandoverCodes: listDealKeys,
  confirmHandoverByToken: listHandoverKeys,
  confirmHandoverByCode: listHandoverKeys,
  rateDeal: listDealKeys,
  openDispute: (input) => [...listDealKeys(input), ...listPhotoKeys(input.evidence)],

  // Chat
  sendPhotoMessage: ({ photoId }) => [['photos', photoId]],
};

/** Reads a command's documents together with its caller's, so that the handler finds them cached in `unit`. */
export async function preloadDocuments<Name extends CommandName>(
  unit: UnitOfWork,
  name: Name,
  input: CommandInput<Name>,
): Promise<void> {
  const keys = PRELOADED_KEYS[name]?.(input) ?? [];
  await Promise.all(keys.flatMap(([collection, id]) => (id ? [unit.get(collection, id)] : [])));
}
