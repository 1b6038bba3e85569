import type { ReactElement } from 'react';

import { FormTextField } from '@/components/commands/FormTextField';
import { CityField } from '@/components/places/CityField';
import { Card, DayField, FieldRow, RouteLine } from '@/components/ui';
import { useFieldBinding } from '@/hooks/commands/useFieldBinding';
import type { TripForm } from '@/hooks/trips/useTripForm';
import { useNow } from '@/hooks/useNow';
import { addDays, getEarliestCurrentDay } from '@/shared/calendar/day';
import { formatDay } from '@/shared/calendar/format';
import { LIMITS } from '@/shared/limits';

/** The fields of the trip editor, under a live preview of the route. */
export function TripFields({ form }: { form: TripForm }): ReactElement {
  const { control } = form;
  const from = useFieldBinding(form, 'from', { deps: 'to' });
  const to = useFieldBinding(form, 'to');
  const departAt = useFieldBinding(form, 'departAt', { deps: 'arriveAt' });
  const arriveAt = useFieldBinding(form, 'arriveAt');

  const earliestDay = getEarliestCurrentDay(useNow());
  // The day before departure stays selectable, so that the schema can explain the date line.
  const earliestArrivalDay = departAt.value > earliestDay ? addDays(departAt.value, -1) : earliestDay;

  function changeDeparture(day: string): void {
    departAt.onChange(day);
    if (arriveAt.value < day) arriveAt.onChange(day);
  }

  return (
    <>
      <Card tone="info" isFilled>
        <RouteLine
          from={from.value?.city ?? 'Where from?'}
          fromDetail={departAt.value && formatDay(departAt.value)}
          to={to.value?.city ?? 'Where to?'}
          toDetail={arriveAt.value && formatDay(arriveAt.value)}
        />
      </Card>
      <CityField {...from} label="From" hint="You are matched with requests for goods from this country." />
      <CityField {...to} label="To" />
      <FieldRow>
        <DayField
          {...departAt}
          label="Departure"
          onChange={changeDeparture}
          formatDay={formatDay}
          minDay={earliestDay}
        />
        <DayField {...arriveAt} label="Arrival" formatDay={formatDay} minDay={earliestArrivalDay} />
      </FieldRow>
      <FormTextField
        control={control}
        name="capacityKg"
        label="Luggage space"
        hint="How much you can carry for others."
        inputMode="decimal"
        suffix="kg"
      />
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        hint="Everyone can read it. Say what you like to carry, or what you cannot."
        characterLimit={LIMITS.tripNoteLength}
        multiline
      />
    </>
  );
}
