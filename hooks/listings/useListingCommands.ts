import { type CommandStatus, useCommand } from '@/hooks/commands/useCommand';
import type { Listing } from '@/shared/listings/documents';
import type { ListingInput } from '@/shared/listings/schemas';

interface ListingCommand<Arguments extends unknown[]> extends CommandStatus {
  /** Resolves to true on success. */
  run: (...args: Arguments) => Promise<boolean>;
}

/** `listing` is the version that the editor opened with. */
export function useEditListing(listing: Listing): ListingCommand<[ListingInput]> {
  const command = useCommand(listing.kind === 'request' ? 'editRequest' : 'editOffer');

  async function saveListing(input: ListingInput): Promise<boolean> {
    const previousQtyAvailable = listing.kind === 'offer' ? listing.qtyAvailable : 0;
    const payload =
      'deadline' in input
        ? { ...input, requestId: listing.id }
        : { ...input, offerId: listing.id, previousQtyAvailable };
    return (await command.run(payload)) !== null;
  }

  return { ...command, run: saveListing };
}

export function useDeleteListing({ kind, id }: Listing): ListingCommand<[]> {
  const command = useCommand(kind === 'request' ? 'deleteRequest' : 'deleteOffer');
  const payload = kind === 'request' ? { requestId: id } : { offerId: id };
  return { ...command, run: async () => (await command.run(payload)) !== null };
}
