import type { ReactElement } from 'react';

import { FormTextField } from '@/components/commands/FormTextField';
import type { EditorStepProps } from '@/components/listings/editor/editorStep';
import { CityField } from '@/components/places/CityField';
import { CountryField } from '@/components/places/CountryField';
import { TripField } from '@/components/trips/TripField';
import { DayField } from '@/components/ui';
import { CATEGORIES } from '@/data/categories';
import { useFieldBinding } from '@/hooks/commands/useFieldBinding';
import { useNow } from '@/hooks/useNow';
import { getEarliestCurrentDay } from '@/shared/calendar/day';
import { formatDay } from '@/shared/calendar/format';
import { getTripFormValues } from '@/shared/listings/formValues';
import type { Trip } from '@/shared/trips/documents';
import { formatWeight } from '@/shared/trips/weight';

export function DeliveryStep({ kind, form }: EditorStepProps): ReactElement {
  const now = useNow();
  const tripId = useFieldBinding(form, 'tripId');
  const originCountry = useFieldBinding(form, 'originCountry');
  const destination = useFieldBinding(form, 'destination');
  const deadline = useFieldBinding(form, 'deadline');
  const { estimatedWeightGrams } = CATEGORIES[form.getValues('category') ?? 'other'];

  function selectTrip(trip: Trip | null): void {
    tripId.onChange(trip?.id ?? null);
    if (!trip) return;
    const route = getTripFormValues(trip);
    originCountry.onChange(route.originCountry);
    destination.onChange(route.destination);
  }

  return (
    <>
      {kind === 'offer' && (
        <TripField
          {...tripId}
          onChange={selectTrip}
          label="Trip (optional)"
          hint="It fills in the route, and buyers see when you arrive."
        />
      )}
      <CountryField {...originCountry} label="Buy in" allowsAnywhere={kind === 'request'} />
      <CityField {...destination} label="Deliver to" hint="You agree on the exact place later, in private." />
      {kind === 'request' && (
        <DayField
          {...deadline}
          label="Deadline"
          hint="A later date reaches more travelers."
          formatDay={formatDay}
          minDay={getEarliestCurrentDay(now)}
        />
      )}
      <FormTextField
        control={form.control}
        name="unitWeightGrams"
        label="Weight of one item (optional)"
        hint={`Not sure? We will estimate ${formatWeight(estimatedWeightGrams, true)}.`}
        inputMode="decimal"
        suffix="kg"
      />
    </>
  );
}
