import { formatWeight } from './weight';

export const tripRefusals = {
  tripDayPassed: (city: string): string => `This day has already ended in ${city}. Choose a later one.`,
  tripAlreadyEnded: 'This trip is over or was cancelled, so it cannot be changed.',
  tripCapacityBelowReserved: (reservedGrams: number): string =>
    `You have already agreed to carry ${formatWeight(reservedGrams)} on this trip. Keep at least that much space.`,
  tripHasActiveDeal: 'This trip has a deal in progress. Finish or cancel it before you delete the trip.',
  tripNoLongerMatches: 'This trip no longer fits your request.',
  travelerAlreadyInvited: 'You have already invited this traveler.',
};
