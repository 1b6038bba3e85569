import type { UseFormReturn } from 'react-hook-form';

import { useSchemaForm } from '@/hooks/commands/useSchemaForm';
import { useDeviceRegion } from '@/hooks/useDeviceRegion';
import { getEarliestCurrentDay } from '@/shared/calendar/day';
import type { Place } from '@/shared/places/place';
import type { Refusal } from '@/shared/refusals';
import type { ParseResult } from '@/shared/text/parseResult';
import { type TripInput, tripSchema } from '@/shared/trips/commands';
import type { Trip } from '@/shared/trips/documents';
import { buildTripInput } from '@/shared/trips/tripFields';
import { formatWeightInput, getCapacityGrams, GRAMS_PER_KG, readWeightGrams } from '@/shared/trips/weight';

export interface TripFormValues extends Pick<TripInput, 'departAt' | 'arriveAt' | 'note'> {
  from: Place | null;
  to: Place | null;
  capacityKg: string;
}

export type TripForm = UseFormReturn<TripFormValues, unknown, TripInput>;

const EMPTY_VALUES: TripFormValues = {
  from: null,
  to: null,
  departAt: '',
  arriveAt: '',
  capacityKg: '',
  note: '',
};

function readCapacityKg(text: string, locale: string): ParseResult<number> {
  const grams = readWeightGrams(text, locale);
  return grams.ok ? { ok: true, value: grams.value / GRAMS_PER_KG } : grams;
}

/** The calendar offers no past day, but a resumed draft can contain one. */
function readCurrentDay(day: string): ParseResult<string> {
  const hasPassed = day !== '' && day < getEarliestCurrentDay(Date.now());
  return hasPassed
    ? { ok: false, message: 'This day has passed. Choose a later one' }
    : { ok: true, value: day };
}

/** The trip editor's form: empty, or prefilled from `trip`. */
export function useTripForm(trip?: Trip, refusal?: Refusal | null): TripForm {
  const { locale } = useDeviceRegion();
  return useSchemaForm<TripFormValues, TripInput>({
    schema: tripSchema,
    defaultValues: trip
      ? { ...buildTripInput(trip), capacityKg: formatWeightInput(getCapacityGrams(trip), locale) }
      : EMPTY_VALUES,
    parseFields: ({ departAt, arriveAt, capacityKg }) => ({
      departAt: departAt === trip?.departAt ? undefined : readCurrentDay(departAt),
      arriveAt: readCurrentDay(arriveAt),
      capacityKg: readCapacityKg(capacityKg, locale),
    }),
    refusal,
  });
}
