import * as z from 'zod';

import { daySchema } from '../calendar/day';
import { type CommandTable, emptySchema } from '../commands/definition';
import { LIMITS } from '../limits';
import { computeDistanceKm } from '../places/distance';
import { type Place, placeSchema } from '../places/place';
import { idSchema } from '../store/id';
import { createOptionalTextSchema } from '../text/schemas';

const MIN_CAPACITY_KG = 0.1;

function isSamePlace(first: Place, second: Place): boolean {
  return first.city === second.city && computeDistanceKm(first.location, second.location) === 0;
}

export const tripSchema = z
  .object({
    from: placeSchema,
    to: placeSchema,
    departAt: daySchema,
    arriveAt: daySchema,
    capacityKg: z
      .number('Luggage space is required')
      .min(MIN_CAPACITY_KG, `Luggage space must be at least ${MIN_CAPACITY_KG} kg`)
      .max(LIMITS.capacityKg, `Luggage space can be at most ${LIMITS.capacityKg} kg`),
    note: createOptionalTextSchema('Note', LIMITS.tripNoteLength).default(''),
  })
  .refine(({ from, to }) => !isSamePlace(from, to), {
    path: ['to'],
    message: 'Choose a different city from the one you leave',
  })
  .refine(({ departAt, arriveAt }) => arriveAt >= departAt, {
    path: ['arriveAt'],
    message: 'Arrival cannot be before departure. If you cross the date line, enter the departure day',
  });

export type TripInput = z.infer<typeof tripSchema>;

const tripIdSchema = z.object({ tripId: idSchema });

export const tripCommands = {
  publishTrip: { access: 'activeMember', input: tripSchema, result: tripIdSchema, rateLimit: 'listings' },
  editTrip: {
    access: 'activeMember',
    input: tripSchema.safeExtend(tripIdSchema.shape),
    result: emptySchema,
    rateLimit: 'listings',
  },
  cancelTrip: { access: 'member', input: tripIdSchema, result: emptySchema },
  deleteTrip: { access: 'member', input: tripIdSchema, result: emptySchema },
  inviteTraveler: {
    access: 'activeMember',
    input: tripIdSchema.extend({ requestId: idSchema }),
    result: emptySchema,
    rateLimit: 'invitations',
  },
} satisfies CommandTable;
