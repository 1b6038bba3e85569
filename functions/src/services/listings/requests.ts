import { syncListingPhotos } from '@/functions/src/services/listings/listingPhotos';
import { takeDownListing } from '@/functions/src/services/listings/takeDownListing';
import { resolveDayEnd } from '@/functions/src/services/timeZones';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { EmptyResult } from '@/shared/commands/definition';
import type { CommandInput, CommandResult } from '@/shared/commands/table';
import type { ItemRequest } from '@/shared/listings/documents';
import { buildListingFields } from '@/shared/listings/listingFields';
import type { RequestInput } from '@/shared/listings/schemas';
import { throwFieldRefusal, throwRefusal } from '@/shared/refusals';
import { buildRouteKey } from '@/shared/trips/routeKeys';

type EditableFields = Omit<
  ItemRequest,
  'id' | 'kind' | 'buyerId' | 'state' | 'matchedDealId' | 'isHidden' | 'createdAt'
>;

function buildRequestFields(input: RequestInput, now: number): EditableFields {
  const { productUrl, itemPrice, quantity, originCountry, deadline, destination } = input;
  const deadlineEndsAt = resolveDayEnd(deadline, destination.location.timeZone);
  if (deadlineEndsAt <= now) throwFieldRefusal('deadline', 'requestDeadlinePassed', destination.city);
  return {
    ...buildListingFields(input),
    productUrl,
    itemPrice,
    quantity,
    originCountry,
    routeKey: buildRouteKey(originCountry, destination.location),
    deadline,
    deadlineEndsAt,
    timerAt: deadlineEndsAt,
  };
}

async function requireOwnOpenRequest(unit: UnitOfWork, memberId: string, id: string): Promise<ItemRequest> {
  const request = await unit.require('requests', id);
  if (request.buyerId !== memberId || request.state === 'deleted') throwRefusal('notFound');
  if (request.state !== 'open') throwRefusal('requestNotEditable');
  return request;
}

export async function publishRequest(
  unit: UnitOfWork,
  memberId: string,
  input: RequestInput,
): Promise<CommandResult<'publishRequest'>> {
  const request: ItemRequest = {
    ...buildRequestFields(input, unit.now),
    id: unit.createId(),
    kind: 'request',
    buyerId: memberId,
    state: 'open',
    matchedDealId: null,
    isHidden: false,
    createdAt: unit.now,
  };
  unit.set('requests', request);
  await syncListingPhotos(unit, request, []);
  return { requestId: request.id };
}

export async function editRequest(
  unit: UnitOfWork,
  memberId: string,
  input: CommandInput<'editRequest'>,
): Promise<EmptyResult> {
  const { id, photos } = await requireOwnOpenRequest(unit, memberId, input.requestId);
  const request = unit.update('requests', id, buildRequestFields(input, unit.now));
  await syncListingPhotos(unit, request, photos);
  return {};
}

export async function deleteRequest(
  unit: UnitOfWork,
  memberId: string,
  { requestId }: CommandInput<'deleteRequest'>,
): Promise<EmptyResult> {
  await requireOwnOpenRequest(unit, memberId, requestId);
  await takeDownListing(unit, 'request', requestId);
  return {};
}
