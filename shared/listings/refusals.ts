import { LIMITS } from '../limits';

export const listingRefusals = {
  listingUnavailable: 'This listing is no longer available.',
  requestTaken: 'The buyer has already agreed a deal for this request.',
  requestNotEditable: 'A request can be changed or deleted only while it is open.',
  requestDeadlinePassed: (city: string): string =>
    `This day has already ended in ${city}. Choose a later one`,
  offerSoldOut: 'This item has sold out.',
  offerStockTooLow: (qtyAvailable: number): string => `Only ${qtyAvailable} left. Choose a smaller quantity.`,
  offerTripEnded: 'This trip is over or cancelled. Choose another one, or none',
  offerTripMismatch: (city: string): string =>
    `This trip goes to ${city}. Choose a city near it, or another trip`,
  savedListingsFull: `You can save up to ${LIMITS.savedListingCount} listings. Remove one first.`,
};
