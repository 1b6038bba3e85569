import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { FormTextField } from '@/components/commands/FormTextField';
import { CityField } from '@/components/places/CityField';
import { Card, DayField, FieldRow, RouteLine } from '@/components/ui';
import type { TripForm } from '@/hooks/trips/useTripForm';
import { useNow } from '@/hooks/useNow';
import { addDays, getEarliestCurrentDay } from '@/shared/calendar/day';
import { formatDay } from '@/shared/calendar/format';
import { LIMITS } from '@/shared/limits';

/** The fields of the trip editor, under a live preview of the route. */
export function TripFields({ form }: { form: TripForm }): ReactElement {
  const { control } = form;
  const from = useController({ control, name: 'from', rules: { deps: 'to' } });
  const to = useController({ control, name: 'to' });
  const departAt = useController({ control, name: 'departAt', rules: { deps: 'arriveAt' } });
  const arriveAt = useController({ control, name: 'arriveAt' });

  const earliestDay = getEarliestCurrentDay(useNow());
  // The day before departure stays selectable, so that the schema can explain the date line.
  const earliestArrivalDay =
    departAt.field.value > earliestDay ? addDays(departAt.field.value, -1) : earliestDay;

  function changeDeparture(day: string): void {
    departAt.field.onChange(day);
    if (arriveAt.field.value < day) arriveAt.field.onChange(day);
  }

  return (
    <>
      <Card tone="info" isFilled>
        <RouteLine
          from={from.field.value?.city ?? 'Where from?'}
          fromDetail={departAt.field.value && formatDay(departAt.field.value)}
          to={to.field.value?.city ?? 'Where to?'}
          toDetail={arriveAt.field.value && formatDay(arriveAt.field.value)}
        />
      </Card>
      <CityField
        label="From"
        hint="You are matched with requests for goods from this country."
        value={from.field.value}
        onChange={from.field.onChange}
        error={from.fieldState.error?.message}
      />
      <CityField
        label="To"
        value={to.field.value}
        onChange={to.field.onChange}
        error={to.fieldState.error?.message}
      />
      <FieldRow>
        <DayField
          label="Departure"
          value={departAt.field.value}
          onChange={changeDeparture}
          formatDay={formatDay}
          minDay={earliestDay}
          error={departAt.fieldState.error?.message}
        />
        <DayField
          label="Arrival"
          value={arriveAt.field.value}
          onChange={arriveAt.field.onChange}
          formatDay={formatDay}
          minDay={earliestArrivalDay}
          error={arriveAt.fieldState.error?.message}
        />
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
